- id: glute-bridge
  name: Glute bridge
  pattern: hinge
  chain_step: 1
  excluded_areas: []
  equipment: []
  set_count: 2
  rep_count: 12
  is_per_side: false
  purpose: Strengthens the glutes, which push you forward and keep your hips level.
  cues:
    - Lie on your back with knees bent and feet flat.
    - Squeeze your glutes and lift until knees, hips and shoulders line up.
    - Pause for a second, then lower slowly.
  common_mistake: Arching the lower back to get higher. Keep your ribs down and stop at a straight line.
  figure:
    start:
      view: side
      head: [-73, 11]
      spine: [[0, 10], [-50, 10]]
      nearArm: [[-48, 10], [-20, 3], [8, 5]]
      farArm: [[-48, 10], [-20, 3], [8, 5]]
      nearLeg: [[0, 10], [27, 43], [46, 6], [61, 6]]
      farLeg: [[0, 10], [27, 43], [46, 6], [61, 6]]
    end:
      view: side
      head: [-73, 11]
      spine: [[-5, 32], [-50, 10]]
      nearArm: [[-48, 11], [-20, 4], [8, 5]]
      farArm: [[-48, 11], [-20, 4], [8, 5]]
      nearLeg: [[-5, 32], [35, 47], [46, 6], [61, 6]]
      farLeg: [[-5, 32], [35, 47], [46, 6], [61, 6]]
      props:
        - kind: arrow
          points: [[-8, 52], [-8, 78]]

- id: bridge-march
  name: Bridge march
  pattern: hinge
  chain_step: 2
  excluded_areas: []
  equipment: []
  set_count: 2
  rep_count: 8
  is_per_side: true
  purpose: Teaches your hips to stay level while the legs take turns.
  cues:
    - Lift into a glute bridge and stay there.
    - Raise one knee over your hip, then set the foot down softly.
    - Change sides without letting your hips move.
  common_mistake: Letting one hip sag as the foot lifts. Slow down and press harder through the other heel.
  figure:
    start:
      view: side
      head: [-73, 11]
      spine: [[-5, 32], [-50, 10]]
      nearArm: [[-48, 11], [-20, 4], [8, 5]]
      farArm: [[-48, 11], [-20, 4], [8, 5]]
      nearLeg: [[-5, 32], [35, 47], [46, 6], [61, 6]]
      farLeg: [[-5, 32], [35, 47], [46, 6], [61, 6]]
    end:
      view: side
      head: [-73, 11]
      spine: [[-5, 32], [-50, 10]]
      nearArm: [[-48, 11], [-20, 4], [8, 5]]
      farArm: [[-48, 11], [-20, 4], [8, 5]]
      nearLeg: [[-5, 32], [-4, 75], [38, 76], [44, 90]]
      farLeg: [[-5, 32], [35, 47], [46, 6], [61, 6]]

- id: single-leg-bridge
  name: Single-leg bridge
  pattern: hinge
  chain_step: 3
  excluded_areas: [hip]
  equipment: []
  set_count: 3
  rep_count: 10
  is_per_side: true
  purpose: Works each glute alone, and shows up a weaker side.
  cues:
    - Lie on your back with one foot flat and the other leg straight.
    - Press through the heel and lift until your body forms a line.
    - Lower slowly, with your thighs side by side.
  common_mistake: Placing the foot too far away, which cramps the hamstring. Bring the heel closer.
  figure:
    start:
      view: side
      head: [-73, 11]
      spine: [[0, 10], [-50, 10]]
      nearArm: [[-48, 10], [-20, 3], [8, 5]]
      farArm: [[-48, 10], [-20, 3], [8, 5]]
      nearLeg: [[0, 10], [27, 43], [46, 6], [61, 6]]
      farLeg: [[0, 10], [33, 38], [65, 65], [60, 79]]
    end:
      view: side
      head: [-73, 11]
      spine: [[-5, 32], [-50, 10]]
      nearArm: [[-48, 11], [-20, 4], [8, 5]]
      farArm: [[-48, 11], [-20, 4], [8, 5]]
      nearLeg: [[-5, 32], [35, 47], [46, 6], [61, 6]]
      farLeg: [[-5, 32], [32, 53], [69, 74], [66, 89]]
      props:
        - kind: arrow
          points: [[-12, 52], [-12, 78]]

- id: single-leg-deadlift
  name: Single-leg deadlift
  pattern: hinge
  chain_step: 4
  excluded_areas: [back, hip]
  equipment: []
  set_count: 3
  rep_count: 8
  is_per_side: true
  purpose: Strengthens the hamstrings and glutes while the foot and ankle learn to balance.
  cues:
    - Stand on one leg with the knee slightly bent.
    - Tip forward from the hip as the other leg reaches back.
    - Keep your back long, then squeeze the glute to stand.
  common_mistake: Rolling the lifted hip open. Point the back toes at the floor.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [-1, 110], [1, 82]]
      farArm: [[0, 139], [-1, 110], [1, 82]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [13, 50], [-16, 20], [-7, 8]]
    end:
      view: side
      head: [64, 102]
      spine: [[-8, 89], [41, 98]]
      nearArm: [[39, 97], [39, 68], [39, 40]]
      farArm: [[39, 97], [39, 68], [39, 40]]
      nearLeg: [[-8, 89], [4, 48], [0, 6], [15, 6]]
      farLeg: [[-8, 89], [-50, 82], [-92, 76], [-91, 61]]
