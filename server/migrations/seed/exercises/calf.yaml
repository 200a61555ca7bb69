- id: seated-calf-raise
  name: Seated calf raise
  pattern: calf
  chain_step: 1
  excluded_areas: []
  equipment: []
  set_count: 2
  rep_count: 15
  is_per_side: false
  purpose: Works the soleus, the deep calf muscle that carries much of the load in running.
  cues:
    - Sit tall with your feet under your knees.
    - Press your hands down on your thighs and lift your heels high.
    - Pause at the top, then lower slowly.
  common_mistake: Bouncing through quick, small reps. Use the full range.
  figure:
    start:
      view: side
      head: [-36, 126]
      spine: [[-41, 53], [-38, 103]]
      nearArm: [[-38, 101], [-31, 73], [-6, 60]]
      farArm: [[-38, 101], [-31, 73], [-6, 60]]
      nearLeg: [[-41, 53], [2, 48], [0, 6], [15, 6]]
      farLeg: [[-41, 53], [2, 48], [0, 6], [15, 6]]
      props:
        - kind: chair
          points: [[-20, 44], [-60, 44]]
    end:
      view: side
      head: [-36, 126]
      spine: [[-41, 53], [-38, 103]]
      nearArm: [[-38, 101], [-34, 72], [-6, 69]]
      farArm: [[-38, 101], [-34, 72], [-6, 69]]
      nearLeg: [[-41, 53], [1, 60], [6, 18], [15, 6]]
      farLeg: [[-41, 53], [1, 60], [6, 18], [15, 6]]
      props:
        - kind: chair
          points: [[-20, 44], [-60, 44]]
        - kind: arrow
          points: [[32, 14], [32, 44]]

- id: standing-calf-raise
  name: Standing calf raise
  pattern: calf
  chain_step: 2
  excluded_areas: [calf, foot, shin]
  equipment: []
  set_count: 3
  rep_count: 12
  is_per_side: false
  purpose: Strengthens the calves and Achilles tendons, the springs of your stride.
  cues:
    - Stand with your fingertips on a wall.
    - Rise as high as you can, pressing through your big toes.
    - Take three seconds to lower.
  common_mistake: Rolling onto the little toes at the top. Keep your ankles pointing straight ahead.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [19, 117], [45, 128]]
      farArm: [[0, 139], [19, 117], [45, 128]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: wall
          points: [[52, 0], [52, 180]]
    end:
      view: side
      head: [6, 176]
      spine: [[6, 103], [6, 153]]
      nearArm: [[6, 151], [18, 124], [45, 130]]
      farArm: [[6, 151], [18, 124], [45, 130]]
      nearLeg: [[6, 103], [6, 60], [6, 18], [15, 6]]
      farLeg: [[6, 103], [6, 60], [6, 18], [15, 6]]
      props:
        - kind: wall
          points: [[52, 0], [52, 180]]
        - kind: arrow
          points: [[-18, 8], [-18, 38]]

- id: single-leg-calf-raise
  name: Single-leg calf raise
  pattern: calf
  chain_step: 3
  excluded_areas: [calf, foot, shin]
  equipment: []
  set_count: 3
  rep_count: 10
  is_per_side: true
  purpose: Prepares each calf for the load of hills and fast running.
  cues:
    - Stand on one foot with your fingertips on a wall.
    - Rise straight up, with the knee straight.
    - Lower slowly until the heel touches down.
  common_mistake: Bending the knee to bounce up. End the set when you can no longer reach full height.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [19, 117], [45, 128]]
      farArm: [[0, 139], [19, 117], [45, 128]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [-4, 48], [-46, 42], [-49, 28]]
      props:
        - kind: wall
          points: [[52, 0], [52, 180]]
    end:
      view: side
      head: [6, 176]
      spine: [[6, 103], [6, 153]]
      nearArm: [[6, 151], [18, 124], [45, 130]]
      farArm: [[6, 151], [18, 124], [45, 130]]
      nearLeg: [[6, 103], [6, 60], [6, 18], [15, 6]]
      farLeg: [[6, 103], [1, 60], [-40, 54], [-43, 39]]
      props:
        - kind: wall
          points: [[52, 0], [52, 180]]
        - kind: arrow
          points: [[-16, 4], [-16, 30]]
