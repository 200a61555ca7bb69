- id: sit-to-stand
  name: Sit-to-stand
  pattern: squat
  chain_step: 1
  excluded_areas: []
  equipment: []
  set_count: 2
  rep_count: 10
  is_per_side: false
  purpose: Builds the thigh and hip strength that every stride and every stair asks for.
  cues:
    - Sit near the front of a sturdy chair, feet flat and hip-width apart.
    - Lean forward from the hips and push the floor away until you stand tall.
    - Take three seconds to sit back down.
  common_mistake: Dropping onto the seat. The slow way down does half the work.
  figure:
    start:
      view: side
      head: [-13, 122]
      spine: [[-36, 53], [-21, 101]]
      nearArm: [[-21, 99], [-11, 71], [2, 96]]
      farArm: [[-21, 99], [-11, 71], [2, 96]]
      nearLeg: [[-36, 53], [7, 47], [0, 6], [15, 6]]
      farLeg: [[-36, 53], [7, 47], [0, 6], [15, 6]]
      props:
        - kind: chair
          points: [[-16, 44], [-56, 44]]
    end:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [11, 112], [18, 139]]
      farArm: [[0, 139], [11, 112], [18, 139]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: chair
          points: [[-16, 44], [-56, 44]]
        - kind: arrow
          points: [[36, 80], [36, 116]]

- id: squat
  name: Squat
  pattern: squat
  chain_step: 2
  excluded_areas: [knee]
  equipment: []
  set_count: 3
  rep_count: 12
  is_per_side: false
  purpose: Strengthens the thighs and glutes that absorb each landing.
  cues:
    - Stand with feet shoulder-width apart, toes turned out a little.
    - Sit back and down until your thighs are nearly level, arms forward for balance.
    - Press through the whole foot to stand.
  common_mistake: Letting the knees fall inwards. Keep each one over its middle toes.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [-1, 110], [1, 82]]
      farArm: [[0, 139], [-1, 110], [1, 82]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
    end:
      view: side
      head: [9, 112]
      spine: [[-27, 49], [2, 90]]
      nearArm: [[1, 88], [30, 88], [58, 88]]
      farArm: [[1, 88], [30, 88], [58, 88]]
      nearLeg: [[-27, 49], [16, 45], [0, 6], [15, 6]]
      farLeg: [[-27, 49], [16, 45], [0, 6], [15, 6]]
      props:
        - kind: arrow
          points: [[-52, 102], [-52, 70]]

- id: goblet-squat
  name: Goblet squat
  pattern: squat
  chain_step: 3
  excluded_areas: [knee, back, shoulder]
  equipment: [weight]
  set_count: 3
  rep_count: 10
  is_per_side: false
  purpose: Adds load to the squat, so your legs keep getting stronger without endless reps.
  cues:
    - Hold one weight against your chest, elbows pointing down.
    - Sit down between your heels with your chest up.
    - Breathe out as you stand.
  common_mistake: Letting the weight drift forward, which rounds the back. Keep it touching your chest.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [5, 110], [24, 131]]
      farArm: [[0, 139], [5, 110], [24, 131]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: weight
          points: [[27, 134], [27, 116]]
    end:
      view: side
      head: [2, 113]
      spine: [[-25, 46], [-3, 91]]
      nearArm: [[-4, 89], [5, 62], [22, 84]]
      farArm: [[-4, 89], [5, 62], [22, 84]]
      nearLeg: [[-25, 46], [18, 44], [0, 6], [15, 6]]
      farLeg: [[-25, 46], [18, 44], [0, 6], [15, 6]]
      props:
        - kind: weight
          points: [[25, 87], [25, 69]]
        - kind: arrow
          points: [[-50, 102], [-50, 70]]

- id: single-leg-box-squat
  name: Single-leg box squat
  pattern: squat
  chain_step: 4
  excluded_areas: [knee, hip]
  equipment: []
  set_count: 3
  rep_count: 6
  is_per_side: true
  purpose: Trains one leg to carry you alone, as it does on every stride.
  cues:
    - Stand on one leg in front of a chair, the other leg held forward.
    - Sit back slowly until you touch the seat.
    - Stand up on the same leg, without rocking.
  common_mistake: Falling the last few centimetres. Put a cushion on the seat until you can control the whole way.
  figure:
    start:
      view: side
      head: [3, 164]
      spine: [[0, 91], [2, 141]]
      nearArm: [[2, 139], [31, 139], [59, 139]]
      farArm: [[2, 139], [31, 139], [59, 139]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [20, 53], [36, 14], [51, 17]]
      props:
        - kind: chair
          points: [[-20, 44], [-60, 44]]
    end:
      view: side
      head: [1, 119]
      spine: [[-31, 54], [-5, 96]]
      nearArm: [[-6, 95], [23, 95], [51, 95]]
      farArm: [[-6, 95], [23, 95], [51, 95]]
      nearLeg: [[-31, 54], [11, 46], [0, 6], [15, 6]]
      farLeg: [[-31, 54], [11, 45], [51, 32], [60, 44]]
      props:
        - kind: chair
          points: [[-20, 44], [-60, 44]]
