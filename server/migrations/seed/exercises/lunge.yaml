- id: low-step-up
  name: Low step-up
  pattern: lunge
  chain_step: 1
  excluded_areas: [knee]
  equipment: []
  set_count: 2
  rep_count: 10
  is_per_side: true
  purpose: Prepares your legs for hills and kerbs, one side at a time.
  cues:
    - Put your whole foot on the bottom stair.
    - Press through that foot until you stand tall on the step.
    - Step down slowly with the other leg.
  common_mistake: Springing off the back foot. The leg on the step should do the lifting.
  figure:
    start:
      view: side
      head: [11, 163]
      spine: [[3, 90], [8, 140]]
      nearArm: [[8, 138], [-14, 119], [6, 99]]
      farArm: [[8, 138], [-14, 119], [6, 99]]
      nearLeg: [[3, 90], [38, 66], [32, 24], [47, 24]]
      farLeg: [[3, 90], [6, 47], [-2, 6], [13, 6]]
      props:
        - kind: step
          points: [[18, 18], [60, 18]]
    end:
      view: side
      head: [32, 182]
      spine: [[32, 109], [32, 159]]
      nearArm: [[32, 157], [12, 136], [34, 118]]
      farArm: [[32, 157], [12, 136], [34, 118]]
      nearLeg: [[32, 109], [32, 66], [32, 24], [47, 24]]
      farLeg: [[32, 109], [35, 66], [6, 36], [18, 27]]
      props:
        - kind: step
          points: [[18, 18], [60, 18]]
        - kind: arrow
          points: [[62, 100], [62, 134]]

- id: split-squat
  name: Split squat
  pattern: lunge
  chain_step: 2
  excluded_areas: [knee, foot, hip]
  equipment: []
  set_count: 3
  rep_count: 10
  is_per_side: true
  purpose: Builds leg strength in a running stance, and opens the hip of the back leg.
  cues:
    - Drop the back knee straight down. Keep the front heel on the floor.
    - Stop just above the floor, with your chest tall.
    - Push through the front foot to rise. Your feet stay where they are.
  common_mistake: Standing on a tightrope. Keep your feet hip-width apart for balance.
  figure:
    start:
      view: side
      head: [0, 156]
      spine: [[0, 83], [0, 133]]
      nearArm: [[0, 131], [-20, 110], [2, 92]]
      farArm: [[0, 131], [-20, 110], [2, 92]]
      nearLeg: [[0, 83], [24, 47], [32, 6], [47, 6]]
      farLeg: [[0, 83], [-14, 42], [-49, 19], [-42, 6]]
    end:
      view: side
      head: [1, 126]
      spine: [[-2, 53], [0, 103]]
      nearArm: [[0, 101], [-21, 80], [0, 62]]
      farArm: [[0, 101], [-21, 80], [0, 62]]
      nearLeg: [[-2, 53], [41, 48], [36, 6], [51, 6]]
      farLeg: [[-2, 53], [-8, 10], [-49, 19], [-42, 6]]
      props:
        - kind: arrow
          points: [[36, 118], [36, 86]]

- id: reverse-lunge
  name: Reverse lunge
  pattern: lunge
  chain_step: 3
  excluded_areas: [knee, foot, hip, calf]
  equipment: []
  set_count: 3
  rep_count: 10
  is_per_side: true
  purpose: Adds balance to the split squat, with less strain on the knee than a forward lunge.
  cues:
    - Take a long step back and lower that knee towards the floor.
    - Keep most of your weight on the front foot.
    - Drive through the front heel to stand tall again.
  common_mistake: Taking too short a step, which lifts the front heel and crowds the knee.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [-20, 118], [2, 100]]
      farArm: [[0, 139], [-20, 118], [2, 100]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: arrow
          points: [[-16, 16], [-50, 16]]
    end:
      view: side
      head: [-29, 126]
      spine: [[-37, 53], [-32, 103]]
      nearArm: [[-32, 101], [-54, 82], [-34, 62]]
      farArm: [[-32, 101], [-54, 82], [-34, 62]]
      nearLeg: [[-37, 53], [6, 48], [0, 6], [15, 6]]
      farLeg: [[-37, 53], [-43, 10], [-84, 20], [-78, 6]]

- id: rear-foot-elevated-split-squat
  name: Rear-foot-elevated split squat
  pattern: lunge
  chain_step: 4
  excluded_areas: [knee, foot, hip, calf]
  equipment: []
  set_count: 3
  rep_count: 8
  is_per_side: true
  purpose: 'Puts most of your body weight on one leg: heavy strength work with no weights.'
  cues:
    - Rest your back foot, laces down, on a chair set against a wall.
    - Lower until the front thigh is nearly level, leaning slightly forward.
    - Push through the front foot to rise.
  common_mistake: Pushing off the chair. The back leg is only there for balance.
  figure:
    start:
      view: side
      head: [13, 159]
      spine: [[8, 86], [11, 136]]
      nearArm: [[11, 134], [-10, 114], [11, 95]]
      farArm: [[11, 134], [-10, 114], [11, 95]]
      nearLeg: [[8, 86], [27, 47], [34, 6], [49, 6]]
      farLeg: [[8, 86], [-12, 48], [-54, 52], [-69, 49]]
      props:
        - kind: chair
          points: [[-48, 44], [-88, 44]]
    end:
      view: side
      head: [11, 127]
      spine: [[-2, 55], [8, 104]]
      nearArm: [[8, 102], [-16, 85], [2, 63]]
      farArm: [[8, 102], [-16, 85], [2, 63]]
      nearLeg: [[-2, 55], [40, 48], [34, 6], [49, 6]]
      farLeg: [[-2, 55], [-27, 20], [-54, 52], [-69, 49]]
      props:
        - kind: chair
          points: [[-48, 44], [-88, 44]]
