- id: bridge-walkout
  name: Bridge walkout
  pattern: hamstring
  chain_step: 1
  excluded_areas: [back]
  equipment: []
  set_count: 2
  rep_count: 6
  is_per_side: false
  purpose: Loads the hamstrings as they lengthen, the way faster running does.
  cues:
    - Lift into a glute bridge, resting on your heels.
    - Walk your heels away in small steps until your legs are almost straight.
    - Walk them back with your hips still up. That is one rep.
  common_mistake: Walking out so far that the hips drop. Turn back one step earlier.
  figure:
    start:
      view: side
      head: [-73, 11]
      spine: [[-5, 32], [-50, 10]]
      nearArm: [[-48, 11], [-20, 4], [8, 5]]
      farArm: [[-48, 11], [-20, 4], [8, 5]]
      nearLeg: [[-5, 32], [35, 47], [44, 6], [56, 15]]
      farLeg: [[-5, 32], [35, 47], [44, 6], [56, 15]]
    end:
      view: side
      head: [-73, 11]
      spine: [[-2, 25], [-50, 10]]
      nearArm: [[-48, 11], [-20, 4], [8, 5]]
      farArm: [[-48, 11], [-20, 4], [8, 5]]
      nearLeg: [[-2, 25], [41, 23], [79, 6], [85, 20]]
      farLeg: [[-2, 25], [41, 23], [79, 6], [85, 20]]
      props:
        - kind: arrow
          points: [[52, 52], [86, 38]]

- id: towel-curl
  name: Towel curl
  pattern: hamstring
  chain_step: 2
  excluded_areas: [knee, back]
  equipment: []
  set_count: 3
  rep_count: 8
  is_per_side: false
  purpose: Builds strong hamstrings with only a towel and a smooth floor.
  cues:
    - Lie on your back with legs long and heels on a towel.
    - Lift your hips and pull your heels towards you.
    - Slide back out over three seconds.
  common_mistake: Letting the hips sink as the heels come in. Rise as you pull.
  figure:
    start:
      view: side
      head: [-73, 11]
      spine: [[-1, 20], [-50, 10]]
      nearArm: [[-48, 10], [-20, 3], [8, 5]]
      farArm: [[-48, 10], [-20, 3], [8, 5]]
      nearLeg: [[-1, 20], [42, 21], [82, 8], [87, 22]]
      farLeg: [[-1, 20], [42, 21], [82, 8], [87, 22]]
      props:
        - kind: towel
          points: [[68, 1], [96, 1]]
    end:
      view: side
      head: [-73, 11]
      spine: [[-5, 33], [-50, 10]]
      nearArm: [[-48, 11], [-20, 4], [8, 5]]
      farArm: [[-48, 11], [-20, 4], [8, 5]]
      nearLeg: [[-5, 33], [34, 49], [42, 8], [54, 17]]
      farLeg: [[-5, 33], [34, 49], [42, 8], [54, 17]]
      props:
        - kind: towel
          points: [[28, 1], [56, 1]]
        - kind: arrow
          points: [[98, 12], [68, 12]]
