- id: band-pull-apart
  name: Band pull-apart
  pattern: pull
  chain_step: 1
  excluded_areas: [shoulder]
  equipment: [band]
  set_count: 2
  rep_count: 12
  is_per_side: false
  purpose: Strengthens the upper back, so your shoulders stay open when you tire.
  cues:
    - Hold a band in front of you at chest height, arms long.
    - Pull your hands apart until the band touches your chest.
    - Return slowly.
  common_mistake: Shrugging. Keep your shoulders down and squeeze the shoulder blades together.
  figure:
    start:
      view: front
      head: [0, 164]
      spine: [[0, 96], [0, 136]]
      nearArm: [[16, 142], [26, 128], [24, 135]]
      farArm: [[-16, 142], [-26, 128], [-24, 135]]
      nearLeg: [[7, 91], [9, 48], [11, 6], [18, 6]]
      farLeg: [[-7, 91], [-9, 48], [-11, 6], [-18, 6]]
      props:
        - kind: band
          points: [[-24, 135], [24, 135]]
    end:
      view: front
      head: [0, 164]
      spine: [[0, 96], [0, 136]]
      nearArm: [[16, 142], [45, 138], [73, 135]]
      farArm: [[-16, 142], [-45, 138], [-73, 135]]
      nearLeg: [[7, 91], [9, 48], [11, 6], [18, 6]]
      farLeg: [[-7, 91], [-9, 48], [-11, 6], [-18, 6]]
      props:
        - kind: band
          points: [[-73, 135], [73, 135]]
        - kind: arrow
          points: [[40, 116], [70, 116]]
        - kind: arrow
          points: [[-40, 116], [-70, 116]]

- id: band-row
  name: Band row
  pattern: pull
  chain_step: 2
  excluded_areas: [shoulder]
  equipment: [band]
  set_count: 3
  rep_count: 12
  is_per_side: false
  purpose: Builds the back muscles behind a strong arm swing.
  cues:
    - Sit tall with a band looped securely around the middle of your feet.
    - Pull your elbows back, close to your ribs.
    - Pause, then let your arms lengthen slowly.
  common_mistake: Leaning back to move the band. Your trunk stays still.
  figure:
    start:
      view: side
      head: [0, 83]
      spine: [[0, 10], [0, 60]]
      nearArm: [[0, 58], [27, 47], [54, 38]]
      farArm: [[0, 58], [27, 47], [54, 38]]
      nearLeg: [[0, 10], [42, 21], [81, 6], [85, 20]]
      farLeg: [[0, 10], [42, 21], [81, 6], [85, 20]]
      props:
        - kind: band
          points: [[54, 38], [90, 16]]
    end:
      view: side
      head: [0, 83]
      spine: [[0, 10], [0, 60]]
      nearArm: [[0, 58], [-21, 37], [7, 32]]
      farArm: [[0, 58], [-21, 37], [7, 32]]
      nearLeg: [[0, 10], [42, 21], [81, 6], [85, 20]]
      farLeg: [[0, 10], [42, 21], [81, 6], [85, 20]]
      props:
        - kind: band
          points: [[7, 32], [90, 16]]
        - kind: arrow
          points: [[62, 62], [30, 62]]
