- id: calf-stretch
  name: Calf stretch
  pattern: static
  chain_step: 1
  excluded_areas: [calf]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: true
  purpose: Eases the upper calf after a run.
  cues:
    - Put your hands on a wall and step one foot well back.
    - Keep that knee straight and the heel down.
    - Lean in until you feel a mild pull.
  common_mistake: Turning the back foot out. Point both feet at the wall.
  figure:
    start:
      view: side
      head: [3, 164]
      spine: [[0, 91], [2, 141]]
      nearArm: [[2, 139], [27, 125], [54, 132]]
      farArm: [[2, 139], [27, 125], [54, 132]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: wall
          points: [[61, 0], [61, 180]]
    end:
      view: side
      head: [14, 147]
      spine: [[-13, 80], [5, 126]]
      nearArm: [[4, 124], [31, 112], [54, 128]]
      farArm: [[4, 124], [31, 112], [54, 128]]
      nearLeg: [[-13, 80], [-35, 42], [-56, 6], [-41, 6]]
      farLeg: [[-13, 80], [15, 48], [12, 6], [27, 6]]
      props:
        - kind: wall
          points: [[61, 0], [61, 180]]

- id: soleus-stretch
  name: Soleus stretch
  pattern: static
  chain_step: 2
  excluded_areas: [calf]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: true
  purpose: Reaches the deep calf muscle just above the Achilles tendon.
  cues:
    - Put your hands on a wall, one foot a short step back.
    - Bend both knees and sink straight down.
    - Keep the back heel on the floor.
  common_mistake: Stepping so far back that the heel lifts. A short stance works best.
  figure:
    start:
      view: side
      head: [3, 162]
      spine: [[-2, 89], [1, 139]]
      nearArm: [[1, 137], [27, 123], [54, 130]]
      farArm: [[1, 137], [27, 123], [54, 130]]
      nearLeg: [[-2, 89], [-6, 46], [-18, 6], [-3, 6]]
      farLeg: [[-2, 89], [9, 47], [16, 6], [31, 6]]
      props:
        - kind: wall
          points: [[61, 0], [61, 180]]
    end:
      view: side
      head: [1, 148]
      spine: [[-12, 76], [-3, 125]]
      nearArm: [[-4, 123], [25, 125], [53, 126]]
      farArm: [[-4, 123], [25, 125], [53, 126]]
      nearLeg: [[-12, 76], [6, 37], [-22, 6], [-7, 6]]
      farLeg: [[-12, 76], [20, 48], [16, 6], [31, 6]]
      props:
        - kind: wall
          points: [[61, 0], [61, 180]]
        - kind: arrow
          points: [[-38, 104], [-38, 74]]

- id: quadriceps-stretch
  name: Quadriceps stretch
  pattern: static
  chain_step: 3
  excluded_areas: [knee]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: true
  purpose: Eases the front of the thigh, especially after hills.
  cues:
    - Steady yourself on a wall and take hold of one ankle.
    - Draw the heel towards your seat, knees side by side.
    - Tuck your hips under to deepen the stretch.
  common_mistake: Arching the back and letting the knee drift out. Point it at the floor.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [-1, 110], [1, 82]]
      farArm: [[0, 139], [22, 121], [48, 132]]
      nearLeg: [[0, 91], [-2, 48], [-43, 44], [-48, 30]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: wall
          points: [[55, 0], [55, 180]]
    end:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [-14, 113], [-23, 87]]
      farArm: [[0, 139], [22, 121], [48, 132]]
      nearLeg: [[0, 91], [-6, 48], [-24, 86], [-37, 94]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: wall
          points: [[55, 0], [55, 180]]

- id: hamstring-stretch
  name: Hamstring stretch
  pattern: static
  chain_step: 4
  excluded_areas: [back]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: true
  purpose: Eases the back of the thigh.
  cues:
    - Put one heel forward, with that leg straight and the toes up.
    - Bend the other knee and push your hips back.
    - Tip forward with a long back until you feel a mild pull.
  common_mistake: Rounding the back to reach the toes. The movement comes from the hips.
  figure:
    start:
      view: side
      head: [0, 159]
      spine: [[0, 86], [0, 136]]
      nearArm: [[0, 134], [-20, 113], [2, 95]]
      farArm: [[0, 134], [-20, 113], [2, 95]]
      nearLeg: [[0, 86], [15, 46], [30, 6], [39, 18]]
      farLeg: [[0, 86], [12, 45], [-4, 6], [11, 6]]
    end:
      view: side
      head: [37, 121]
      spine: [[-20, 75], [19, 106]]
      nearArm: [[18, 105], [-3, 84], [0, 56]]
      farArm: [[18, 105], [-3, 84], [0, 56]]
      nearLeg: [[-20, 75], [5, 40], [30, 6], [38, 18]]
      farLeg: [[-20, 75], [9, 43], [-10, 6], [5, 6]]
      props:
        - kind: arrow
          points: [[-8, 164], [5, 161], [18, 157], [29, 150]]

- id: hip-flexor-stretch
  name: Hip flexor stretch
  pattern: static
  chain_step: 5
  excluded_areas: [knee]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: true
  purpose: Opens the front of the hip, so the leg can trail freely behind you.
  cues:
    - Kneel on one knee, on something soft.
    - Squeeze the glute on that side and tuck your hips under.
    - Ease forward, with your chest tall.
  common_mistake: Lunging deep with an arched back. With the hips tucked, a small shift is enough.
  figure:
    start:
      view: side
      head: [-3, 122]
      spine: [[0, 49], [-2, 99]]
      nearArm: [[-2, 97], [-21, 75], [2, 58]]
      farArm: [[-2, 97], [-21, 75], [2, 58]]
      nearLeg: [[0, 49], [0, 6], [-42, 6], [-57, 4]]
      farLeg: [[0, 49], [43, 47], [50, 6], [65, 6]]
    end:
      view: side
      head: [18, 117]
      spine: [[20, 44], [18, 94]]
      nearArm: [[19, 92], [0, 70], [22, 53]]
      farArm: [[19, 92], [0, 70], [22, 53]]
      nearLeg: [[20, 44], [0, 6], [-42, 6], [-57, 4]]
      farLeg: [[20, 44], [63, 46], [50, 6], [65, 6]]
      props:
        - kind: arrow
          points: [[-42, 56], [-12, 56]]

- id: figure-four-stretch
  name: Figure-four stretch
  pattern: static
  chain_step: 6
  excluded_areas: [hip]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: true
  purpose: Eases the glutes and the deep muscles of the hip.
  cues:
    - Sit on a bench or chair and rest one ankle on the other knee.
    - Let the raised knee fall open.
    - Tip forward with a long back until you feel it in the hip.
  common_mistake: Pushing the knee down hard. Let your hands rest and lean forward instead.
  figure:
    start:
      view: front
      head: [0, 139]
      spine: [[0, 71], [0, 111]]
      nearArm: [[16, 117], [32, 88], [42, 58]]
      farArm: [[-16, 117], [-28, 88], [-20, 60]]
      nearLeg: [[7, 66], [42, 44], [-14, 46], [-27, 52]]
      farLeg: [[-7, 66], [-15, 42], [-15, 6], [-22, 6]]
      props:
        - kind: step
          points: [[-34, 56], [26, 56]]
    end:
      view: side
      head: [-2, 115]
      spine: [[-41, 53], [-13, 94]]
      nearArm: [[-14, 93], [-34, 72], [-6, 74]]
      farArm: [[-14, 93], [-34, 72], [-6, 74]]
      nearLeg: [[-41, 53], [-12, 66], [2, 60], [10, 68]]
      farLeg: [[-41, 53], [2, 48], [0, 6], [15, 6]]
      props:
        - kind: chair
          points: [[-20, 44], [-60, 44]]
        - kind: arrow
          points: [[-31, 150], [-17, 148], [-4, 144], [8, 138]]

- id: childs-pose
  name: Child’s pose
  pattern: static
  chain_step: 7
  excluded_areas: [knee, shoulder]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: false
  purpose: Relaxes the back and hips, and slows your breathing.
  cues:
    - Start on all fours, with your knees a little apart.
    - Sit back towards your heels and reach your arms forward.
    - Rest your forehead and breathe slowly into your back.
  common_mistake: Forcing the hips down to the heels. Put a cushion between them if they do not meet.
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
      head: [30, 10]
      spine: [[-32, 35], [-6, 39], [18, 30]]
      nearArm: [[16, 30], [42, 18], [68, 6]]
      farArm: [[16, 30], [42, 18], [68, 6]]
      nearLeg: [[-32, 35], [0, 6], [-42, 6], [-57, 4]]
      farLeg: [[-32, 35], [0, 6], [-42, 6], [-57, 4]]
      props:
        - kind: arrow
          points: [[10, 66], [-30, 60]]
