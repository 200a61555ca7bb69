- id: wall-push-up
  name: Wall push-up
  pattern: push
  chain_step: 1
  excluded_areas: [shoulder]
  equipment: []
  set_count: 2
  rep_count: 10
  is_per_side: false
  purpose: A gentle start for the chest, shoulders and arms.
  cues:
    - Stand a long step from a wall, hands on it at chest height.
    - Bend your elbows and bring your chest towards the wall.
    - Push back, with your body in one line.
  common_mistake: Leading with the chin. Your chest should arrive first.
  figure:
    start:
      view: side
      head: [25, 162]
      spine: [[13, 90], [21, 139]]
      nearArm: [[21, 137], [48, 128], [76, 131]]
      farArm: [[21, 137], [48, 128], [76, 131]]
      nearLeg: [[13, 90], [7, 47], [0, 6], [15, 6]]
      farLeg: [[13, 90], [7, 47], [0, 6], [15, 6]]
      props:
        - kind: wall
          points: [[83, 0], [83, 180]]
    end:
      view: side
      head: [54, 154]
      spine: [[29, 86], [46, 133]]
      nearArm: [[45, 131], [62, 107], [76, 131]]
      farArm: [[45, 131], [62, 107], [76, 131]]
      nearLeg: [[29, 86], [14, 45], [0, 6], [15, 6]]
      farLeg: [[29, 86], [14, 45], [0, 6], [15, 6]]
      props:
        - kind: wall
          points: [[83, 0], [83, 180]]

- id: incline-push-up
  name: Incline push-up
  pattern: push
  chain_step: 2
  excluded_areas: [shoulder]
  equipment: []
  set_count: 3
  rep_count: 10
  is_per_side: false
  purpose: Builds upper-body strength with a load that you set by the height of your hands.
  cues:
    - Put your hands on a bench or counter that cannot slide.
    - Lower your chest to its edge, with your body straight.
    - Press back up until your arms are long.
  common_mistake: Flaring the elbows out wide. Keep them angled back towards your hips.
  figure:
    start:
      view: side
      head: [106, 134]
      spine: [[57, 80], [90, 117]]
      nearArm: [[89, 116], [95, 88], [112, 65]]
      farArm: [[89, 116], [95, 88], [112, 65]]
      nearLeg: [[57, 80], [28, 48], [0, 17], [10, 6]]
      farLeg: [[57, 80], [28, 48], [0, 17], [10, 6]]
      props:
        - kind: step
          points: [[106, 60], [156, 60]]
    end:
      view: side
      head: [131, 105]
      spine: [[70, 65], [112, 92]]
      nearArm: [[110, 91], [86, 75], [112, 65]]
      farArm: [[110, 91], [86, 75], [112, 65]]
      nearLeg: [[70, 65], [35, 40], [0, 17], [10, 6]]
      farLeg: [[70, 65], [35, 40], [0, 17], [10, 6]]
      props:
        - kind: step
          points: [[106, 60], [156, 60]]

- id: knee-push-up
  name: Knee push-up
  pattern: push
  chain_step: 3
  excluded_areas: [shoulder, knee]
  equipment: []
  set_count: 3
  rep_count: 10
  is_per_side: false
  purpose: The full push-up movement with a lighter load.
  cues:
    - Kneel with your hands under your shoulders, in a line from head to knees.
    - Lower your chest to a fist above the floor.
    - Press the floor away.
  common_mistake: Leaving the hips up in the air. They go down with the chest.
  figure:
    start:
      view: side
      head: [91, 77]
      spine: [[34, 32], [73, 63]]
      nearArm: [[72, 62], [74, 33], [76, 5]]
      farArm: [[72, 62], [74, 33], [76, 5]]
      nearLeg: [[34, 32], [0, 6], [-37, 26], [-52, 30]]
      farLeg: [[34, 32], [0, 6], [-37, 26], [-52, 30]]
    end:
      view: side
      head: [113, 32]
      spine: [[42, 16], [91, 27]]
      nearArm: [[89, 26], [60, 28], [76, 5]]
      farArm: [[89, 26], [60, 28], [76, 5]]
      nearLeg: [[42, 16], [0, 6], [-37, 26], [-52, 30]]
      farLeg: [[42, 16], [0, 6], [-37, 26], [-52, 30]]

- id: push-up
  name: Push-up
  pattern: push
  chain_step: 4
  excluded_areas: [shoulder, back, foot]
  equipment: []
  set_count: 3
  rep_count: 8
  is_per_side: false
  purpose: Strengthens the arms, chest and trunk in one move.
  cues:
    - Start with hands under your shoulders and your body straight.
    - Lower your chest to a fist above the floor, elbows angled back.
    - Breathe out as you press up.
  common_mistake: Letting the hips touch down first. Squeeze your glutes to hold the line.
  figure:
    start:
      view: side
      head: [150, 70]
      spine: [[81, 47], [128, 63]]
      nearArm: [[126, 62], [126, 33], [126, 5]]
      farArm: [[126, 62], [126, 33], [126, 5]]
      nearLeg: [[81, 47], [40, 33], [0, 20], [5, 6]]
      farLeg: [[81, 47], [40, 33], [0, 20], [5, 6]]
    end:
      view: side
      head: [158, 28]
      spine: [[85, 24], [135, 27]]
      nearArm: [[133, 27], [104, 26], [122, 5]]
      farArm: [[133, 27], [104, 26], [122, 5]]
      nearLeg: [[85, 24], [42, 22], [0, 20], [1, 5]]
      farLeg: [[85, 24], [42, 22], [0, 20], [1, 5]]
