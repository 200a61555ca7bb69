- id: ankle-circles
  name: Ankle circles
  pattern: dynamic
  chain_step: 1
  excluded_areas: []
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: false
  purpose: Loosens the ankles before they take your weight.
  cues:
    - Lift one foot, holding on to something if you like.
    - Draw slow, wide circles with your toes, both ways.
    - Change feet halfway.
  common_mistake: Swinging the whole shin. Only the foot moves.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [-20, 118], [2, 100]]
      farArm: [[0, 139], [-20, 118], [2, 100]]
      nearLeg: [[0, 91], [37, 70], [50, 30], [62, 39]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: arrow
          points: [[58, 53], [67, 50], [73, 44], [77, 36], [78, 27], [75, 18], [70, 11]]
    end:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [-20, 118], [2, 100]]
      farArm: [[0, 139], [-20, 118], [2, 100]]
      nearLeg: [[0, 91], [37, 70], [50, 30], [59, 17]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: arrow
          points: [[50, 6], [60, 6], [69, 10], [75, 18], [78, 27], [77, 36], [73, 45]]

- id: forward-leg-swings
  name: Forward leg swings
  pattern: dynamic
  chain_step: 2
  excluded_areas: []
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: false
  purpose: Takes the hips through a running stride before you need it.
  cues:
    - Stand tall, beside a wall if you need support.
    - Swing one leg forward and back, a little higher each time.
    - Change legs halfway.
  common_mistake: Arching the back to swing higher. Stay tall and let the range come.
  figure:
    start:
      view: side
      head: [3, 164]
      spine: [[0, 91], [2, 141]]
      nearArm: [[2, 139], [-19, 118], [2, 100]]
      farArm: [[2, 139], [-19, 118], [2, 100]]
      nearLeg: [[0, 91], [-23, 55], [-51, 23], [-42, 11]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
    end:
      view: side
      head: [3, 164]
      spine: [[0, 91], [2, 141]]
      nearArm: [[2, 139], [-19, 118], [2, 100]]
      farArm: [[2, 139], [-19, 118], [2, 100]]
      nearLeg: [[0, 91], [40, 75], [78, 56], [88, 67]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: arrow
          points: [[19, 13], [34, 19], [48, 27], [59, 37]]

- id: side-leg-swings
  name: Side leg swings
  pattern: dynamic
  chain_step: 3
  excluded_areas: [hip]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: false
  purpose: Warms the inner thigh and the side of the hip.
  cues:
    - Steady yourself with one hand on a wall.
    - Swing one leg across your body, then out to the side.
    - Change legs halfway.
  common_mistake: Twisting the hips with the leg. Keep them facing forward.
  figure:
    start:
      view: front
      head: [0, 164]
      spine: [[0, 96], [0, 136]]
      nearArm: [[16, 142], [34, 119], [15, 99]]
      farArm: [[-16, 142], [-35, 120], [-62, 128]]
      nearLeg: [[7, 91], [-10, 52], [-28, 13], [-35, 14]]
      farLeg: [[-7, 91], [-7, 48], [-7, 6], [-14, 6]]
      props:
        - kind: wall
          points: [[-69, 0], [-69, 180]]
    end:
      view: front
      head: [0, 164]
      spine: [[0, 96], [0, 136]]
      nearArm: [[16, 142], [34, 119], [15, 99]]
      farArm: [[-16, 142], [-35, 120], [-62, 128]]
      nearLeg: [[7, 91], [36, 59], [64, 28], [69, 33]]
      farLeg: [[-7, 91], [-7, 48], [-7, 6], [-14, 6]]
      props:
        - kind: wall
          points: [[-69, 0], [-69, 180]]
        - kind: arrow
          points: [[10, 7], [23, 8], [35, 12], [46, 17]]

- id: hip-circles
  name: Hip circles
  pattern: dynamic
  chain_step: 4
  excluded_areas: []
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: false
  purpose: Frees the hips and lower back after hours of sitting.
  cues:
    - Stand with feet wide and hands on your hips.
    - Draw a big, slow circle with your hips.
    - Change direction halfway.
  common_mistake: Circling the shoulders instead. Keep your head over your feet.
  figure:
    start:
      view: front
      head: [0, 161]
      spine: [[-9, 94], [-1, 133]]
      nearArm: [[16, 136], [29, 110], [6, 94]]
      farArm: [[-15, 142], [-38, 124], [-23, 100]]
      nearLeg: [[-3, 88], [9, 48], [20, 6], [27, 6]]
      farLeg: [[-17, 90], [-19, 48], [-20, 6], [-27, 6]]
      props:
        - kind: arrow
          points:
            [
              [41, 77],
              [34, 74],
              [24, 71],
              [10, 69],
              [-4, 69],
              [-18, 70],
              [-30, 72],
              [-39, 76],
              [-43, 80],
            ]
    end:
      view: front
      head: [0, 161]
      spine: [[9, 94], [1, 133]]
      nearArm: [[15, 142], [38, 124], [23, 100]]
      farArm: [[-16, 136], [-29, 110], [-6, 94]]
      nearLeg: [[17, 90], [19, 48], [20, 6], [27, 6]]
      farLeg: [[3, 88], [-9, 48], [-20, 6], [-27, 6]]
      props:
        - kind: arrow
          points:
            [
              [-41, 77],
              [-34, 74],
              [-24, 71],
              [-10, 69],
              [4, 69],
              [18, 70],
              [30, 72],
              [39, 76],
              [43, 80],
            ]

- id: arm-circles
  name: Arm circles
  pattern: dynamic
  chain_step: 5
  excluded_areas: [shoulder]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: false
  purpose: Releases the shoulders for a relaxed arm swing.
  cues:
    - Hold your arms out to the sides.
    - Draw small circles and let them grow.
    - Change direction halfway.
  common_mistake: Hunching the shoulders up. Keep your neck long.
  figure:
    start:
      view: front
      head: [0, 164]
      spine: [[0, 96], [0, 136]]
      nearArm: [[16, 142], [42, 130], [68, 119]]
      farArm: [[-16, 142], [-42, 130], [-68, 119]]
      nearLeg: [[7, 91], [9, 48], [11, 6], [18, 6]]
      farLeg: [[-7, 91], [-9, 48], [-11, 6], [-18, 6]]
      props:
        - kind: arrow
          points: [[70, 104], [78, 102], [85, 106], [89, 113], [88, 121], [82, 127], [74, 128]]
        - kind: arrow
          points:
            [[-70, 104], [-78, 102], [-85, 106], [-89, 113], [-88, 121], [-82, 127], [-74, 128]]
    end:
      view: front
      head: [0, 164]
      spine: [[0, 96], [0, 136]]
      nearArm: [[16, 142], [42, 156], [66, 169]]
      farArm: [[-16, 142], [-42, 156], [-66, 169]]
      nearLeg: [[7, 91], [9, 48], [11, 6], [18, 6]]
      farLeg: [[-7, 91], [-9, 48], [-11, 6], [-18, 6]]
      props:
        - kind: arrow
          points: [[66, 183], [74, 186], [82, 183], [87, 176], [86, 168], [80, 162], [72, 160]]
        - kind: arrow
          points:
            [[-66, 183], [-74, 186], [-82, 183], [-87, 176], [-86, 168], [-80, 162], [-72, 160]]

- id: trunk-twists
  name: Trunk twists
  pattern: dynamic
  chain_step: 6
  excluded_areas: [back]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: false
  purpose: Warms the gentle rotation that links your arms and legs.
  cues:
    - Stand with feet wide and knees soft.
    - Turn your chest from side to side and let your arms follow.
    - Keep the rhythm easy.
  common_mistake: Flinging the arms to force the turn. Stay within a comfortable range.
  figure:
    start:
      view: front
      head: [-4, 163]
      spine: [[0, 95], [0, 135]]
      nearArm: [[11, 141], [-11, 125], [-37, 129]]
      farArm: [[-11, 141], [-37, 129], [-61, 137]]
      nearLeg: [[7, 90], [16, 48], [18, 6], [25, 6]]
      farLeg: [[-7, 90], [-16, 48], [-18, 6], [-25, 6]]
      props:
        - kind: arrow
          points:
            [
              [36, 104],
              [30, 101],
              [21, 99],
              [10, 97],
              [-2, 97],
              [-13, 97],
              [-24, 99],
              [-32, 102],
              [-37, 105],
            ]
    end:
      view: front
      head: [4, 163]
      spine: [[0, 95], [0, 135]]
      nearArm: [[11, 141], [37, 129], [61, 137]]
      farArm: [[-11, 141], [11, 125], [37, 129]]
      nearLeg: [[7, 90], [16, 48], [18, 6], [25, 6]]
      farLeg: [[-7, 90], [-16, 48], [-18, 6], [-25, 6]]
      props:
        - kind: arrow
          points:
            [
              [-36, 104],
              [-30, 101],
              [-21, 99],
              [-10, 97],
              [2, 97],
              [13, 97],
              [24, 99],
              [32, 102],
              [37, 105],
            ]

- id: high-knee-march
  name: High-knee march
  pattern: dynamic
  chain_step: 7
  excluded_areas: []
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: false
  purpose: Raises your heart rate and rehearses tall running posture.
  cues:
    - Lift one knee to hip height as the opposite arm swings forward.
    - Put the foot down right under your hip.
    - Keep a brisk, even rhythm.
  common_mistake: Leaning back as the knee rises. Stay tall over the standing foot.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [-21, 118], [-3, 97]]
      farArm: [[0, 139], [19, 117], [37, 138]]
      nearLeg: [[0, 91], [43, 93], [42, 51], [57, 51]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
    end:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [19, 117], [37, 138]]
      farArm: [[0, 139], [-21, 118], [-3, 97]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [43, 93], [42, 51], [57, 51]]

- id: walking-lunge
  name: Walking lunge
  pattern: dynamic
  chain_step: 8
  excluded_areas: [knee, foot, hip]
  equipment: []
  set_count: 1
  duration_sec: 30
  is_per_side: false
  purpose: Wakes the thighs and glutes through a long stride.
  cues:
    - Take a long step forward and lower the back knee.
    - Push through the front foot, straight into the next step.
    - Swing your arms as you do when running.
  common_mistake: Rushing, so that the front knee wobbles. Settle each step first.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [-1, 110], [1, 82]]
      farArm: [[0, 139], [-1, 110], [1, 82]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: arrow
          points: [[26, 16], [60, 16]]
    end:
      view: side
      head: [3, 127]
      spine: [[0, 54], [2, 104]]
      nearArm: [[2, 102], [-17, 80], [1, 58]]
      farArm: [[2, 102], [20, 80], [40, 100]]
      nearLeg: [[0, 54], [43, 48], [40, 6], [55, 6]]
      farLeg: [[0, 54], [-7, 12], [-48, 20], [-42, 6]]
