- id: dead-bug
  name: Dead bug
  pattern: trunk
  chain_step: 1
  excluded_areas: []
  equipment: []
  set_count: 2
  rep_count: 8
  is_per_side: true
  purpose: Teaches your trunk to stay still while opposite arms and legs move.
  cues:
    - Lie on your back with arms up and knees over your hips.
    - Breathe out and lower one arm and the opposite leg.
    - Return, then change sides.
  common_mistake: Letting the lower back lift off the floor. Reach only as far as it stays down.
  figure:
    start:
      view: side
      head: [-73, 11]
      spine: [[0, 10], [-50, 10]]
      nearArm: [[-48, 10], [-48, 39], [-48, 67]]
      farArm: [[-48, 10], [-52, 39], [-55, 67]]
      nearLeg: [[0, 10], [0, 53], [42, 53], [47, 67]]
      farLeg: [[0, 10], [-4, 53], [37, 56], [42, 70]]
    end:
      view: side
      head: [-73, 11]
      spine: [[0, 10], [-50, 10]]
      nearArm: [[-48, 10], [-48, 39], [-48, 67]]
      farArm: [[-48, 10], [-74, 24], [-99, 35]]
      nearLeg: [[0, 10], [42, 20], [83, 29], [84, 44]]
      farLeg: [[0, 10], [0, 53], [42, 53], [47, 67]]

- id: bird-dog
  name: Bird dog
  pattern: trunk
  chain_step: 2
  excluded_areas: [shoulder]
  equipment: []
  set_count: 2
  rep_count: 8
  is_per_side: true
  purpose: Builds the back and hip endurance that keeps you upright late in a run.
  cues:
    - Start on all fours, hands under shoulders and knees under hips.
    - Reach one arm forward and the opposite leg back.
    - Hold for two seconds, then change sides.
  common_mistake: Kicking the leg high and arching the back. Reach long, not up.
  figure:
    start:
      view: side
      head: [71, 66]
      spine: [[0, 49], [48, 62]]
      nearArm: [[46, 62], [44, 33], [46, 5]]
      farArm: [[46, 62], [44, 33], [46, 5]]
      nearLeg: [[0, 49], [0, 6], [-42, 6], [-57, 4]]
      farLeg: [[0, 49], [0, 6], [-42, 6], [-57, 4]]
    end:
      view: side
      head: [71, 66]
      spine: [[0, 49], [48, 62]]
      nearArm: [[46, 62], [44, 33], [46, 5]]
      farArm: [[46, 62], [75, 63], [103, 64]]
      nearLeg: [[0, 49], [-43, 49], [-85, 49], [-89, 35]]
      farLeg: [[0, 49], [0, 6], [-42, 6], [-57, 4]]

- id: plank
  name: Plank
  pattern: trunk
  chain_step: 3
  excluded_areas: [shoulder, back]
  equipment: []
  set_count: 3
  duration_sec: 30
  is_per_side: false
  purpose: Trains the whole trunk to hold a strong line.
  cues:
    - Rest on your forearms, elbows under your shoulders.
    - Lift your knees so that head, hips and heels line up.
    - Squeeze your glutes and keep breathing.
  common_mistake: Letting the hips sag. End the hold when you lose the line.
  figure:
    start:
      view: side
      head: [154, 37]
      spine: [[82, 21], [131, 33]]
      nearArm: [[129, 32], [129, 3], [157, 3]]
      farArm: [[129, 32], [129, 3], [157, 3]]
      nearLeg: [[82, 21], [42, 6], [0, 6], [-15, 4]]
      farLeg: [[82, 21], [42, 6], [0, 6], [-15, 4]]
    end:
      view: side
      head: [157, 38]
      spine: [[85, 29], [134, 35]]
      nearArm: [[132, 34], [132, 5], [160, 5]]
      farArm: [[132, 34], [132, 5], [160, 5]]
      nearLeg: [[85, 29], [42, 25], [0, 20], [2, 5]]
      farLeg: [[85, 29], [42, 25], [0, 20], [2, 5]]

- id: side-plank
  name: Side plank
  pattern: trunk
  chain_step: 4
  excluded_areas: [shoulder]
  equipment: []
  set_count: 3
  duration_sec: 30
  is_per_side: true
  purpose: Strengthens the side of the trunk and hip, which steadies every landing.
  cues:
    - Lie on your side with your elbow under your shoulder.
    - Lift your hips until your body forms a straight line.
    - Push the floor away and keep breathing.
  common_mistake: Letting the hips drift backwards. Imagine a wall along your back.
  figure:
    start:
      view: front
      head: [140, 61]
      spine: [[90, 16], [122, 39]]
      nearArm: [[135, 32], [135, 5], [153, 5]]
      farArm: [[120, 53], [94, 60], [84, 32]]
      nearLeg: [[90, 7], [47, 7], [5, 7], [-1, 11]]
      farLeg: [[82, 19], [39, 18], [-3, 17], [-9, 21]]
    end:
      view: front
      head: [152, 55]
      spine: [[87, 36], [126, 46]]
      nearArm: [[135, 34], [135, 5], [153, 5]]
      farArm: [[128, 60], [127, 89], [126, 117]]
      nearLeg: [[84, 28], [43, 16], [2, 6], [-5, 7]]
      farLeg: [[81, 41], [39, 30], [-2, 19], [-8, 20]]
      props:
        - kind: arrow
          points: [[70, 52], [70, 78]]
