- id: clamshell
  name: Clamshell
  pattern: hipAbduction
  chain_step: 1
  excluded_areas: []
  equipment: []
  set_count: 2
  rep_count: 12
  is_per_side: true
  purpose: Strengthens the side of the hip, which keeps your knee on track as you land.
  cues:
    - Lie on your side with knees bent and heels together.
    - Open the top knee while your feet stay touching.
    - Pause, then close slowly.
  common_mistake: Rolling backwards to open wider. Keep a hand on your hip and hold it still.
  figure:
    start:
      view: front
      head: [-71, 53]
      spine: [[-5, 42], [-45, 45]]
      nearArm: [[-50, 59], [-24, 72], [-4, 56]]
      farArm: [[-52, 33], [-78, 24], [-80, 42]]
      nearLeg: [[0, 49], [33, 22], [60, 41], [72, 37]]
      farLeg: [[0, 35], [32, 11], [62, 31], [74, 27]]
      props:
        - kind: mat
          points: [[-96, 0], [84, 0], [98, 44], [-82, 44]]
    end:
      view: front
      head: [-71, 53]
      spine: [[-5, 42], [-45, 45]]
      nearArm: [[-50, 59], [-24, 72], [-4, 56]]
      farArm: [[-52, 33], [-78, 24], [-80, 42]]
      nearLeg: [[0, 49], [30, 78], [60, 41], [72, 37]]
      farLeg: [[0, 35], [32, 11], [62, 31], [74, 27]]
      props:
        - kind: mat
          points: [[-96, 0], [84, 0], [98, 44], [-82, 44]]
        - kind: arrow
          points: [[50, 62], [54, 76], [48, 92]]

- id: side-lying-leg-raise
  name: Side-lying leg raise
  pattern: hipAbduction
  chain_step: 2
  excluded_areas: [hip]
  equipment: []
  set_count: 3
  rep_count: 12
  is_per_side: true
  purpose: Builds the muscles that stop your pelvis from dropping on each stride.
  cues:
    - Lie on your side in a straight line, head supported.
    - Lift the top leg, leading with the heel.
    - Stop at about 30 degrees and lower slowly.
  common_mistake: Letting the leg drift forward with the toes up. Keep it in line with your body.
  figure:
    start:
      view: front
      head: [-70, 30]
      spine: [[-5, 15], [-45, 19]]
      nearArm: [[-49, 32], [-26, 48], [-4, 29]]
      farArm: [[-52, 6], [-76, 5], [-80, 24]]
      nearLeg: [[1, 21], [44, 19], [86, 18], [90, 24]]
      farLeg: [[-1, 7], [42, 6], [84, 6], [91, 10]]
    end:
      view: front
      head: [-70, 30]
      spine: [[-5, 15], [-45, 19]]
      nearArm: [[-49, 32], [-26, 48], [-4, 29]]
      farArm: [[-52, 6], [-76, 5], [-80, 24]]
      nearLeg: [[1, 21], [37, 44], [73, 66], [73, 74]]
      farLeg: [[-1, 7], [42, 6], [84, 6], [91, 10]]
      props:
        - kind: arrow
          points: [[102, 27], [100, 40], [97, 53], [92, 65]]

- id: banded-side-step
  name: Banded side step
  pattern: hipAbduction
  chain_step: 3
  excluded_areas: [hip, knee]
  equipment: [band]
  set_count: 3
  rep_count: 10
  is_per_side: true
  purpose: Trains your hips to hold steady while you are on your feet.
  cues:
    - Put a band just above your knees and sink into a quarter squat.
    - Step wide to one side, then follow slowly with the other foot.
    - Keep the band tight and your toes pointing forward.
  common_mistake: Rocking the shoulders from side to side. Only your legs should move.
  figure:
    start:
      view: front
      head: [0, 157]
      spine: [[0, 89], [0, 129]]
      nearArm: [[16, 135], [34, 112], [15, 92]]
      farArm: [[-16, 135], [-34, 112], [-15, 92]]
      nearLeg: [[7, 84], [14, 46], [15, 6], [22, 6]]
      farLeg: [[-7, 84], [-14, 46], [-15, 6], [-22, 6]]
      props:
        - kind: band
          points: [[-19, 53], [19, 53]]
    end:
      view: front
      head: [0, 153]
      spine: [[0, 85], [0, 125]]
      nearArm: [[16, 131], [34, 108], [15, 88]]
      farArm: [[-16, 131], [-34, 108], [-15, 88]]
      nearLeg: [[7, 80], [29, 45], [38, 6], [45, 6]]
      farLeg: [[-7, 80], [-29, 45], [-38, 6], [-45, 6]]
      props:
        - kind: band
          points: [[-31, 51], [31, 51]]
        - kind: arrow
          points: [[46, 30], [74, 30]]
