- id: pogo-hop
  name: Pogo hop
  pattern: jump
  chain_step: 1
  excluded_areas: [knee, calf, foot, hip, back, shin]
  equipment: []
  set_count: 3
  rep_count: 12
  is_per_side: false
  purpose: Makes the ankles springier, so you spend less energy on the ground.
  cues:
    - Stand tall, with your knees almost straight.
    - Bounce on the balls of your feet, quick and low.
    - Land quietly and leave the floor at once.
  common_mistake: Bending the knees to jump high. Short contact matters more than height.
  figure:
    start:
      view: side
      head: [2, 165]
      spine: [[-3, 92], [0, 142]]
      nearArm: [[0, 140], [-7, 112], [20, 107]]
      farArm: [[0, 140], [-7, 112], [20, 107]]
      nearLeg: [[-3, 92], [13, 52], [1, 12], [15, 6]]
      farLeg: [[-3, 92], [13, 52], [1, 12], [15, 6]]
    end:
      view: side
      head: [2, 189]
      spine: [[2, 116], [2, 166]]
      nearArm: [[2, 164], [-1, 135], [27, 142]]
      farArm: [[2, 164], [-1, 135], [27, 142]]
      nearLeg: [[2, 116], [2, 73], [2, 31], [12, 20]]
      farLeg: [[2, 116], [2, 73], [2, 31], [12, 20]]
      props:
        - kind: arrow
          points: [[-24, 14], [-24, 48]]

- id: skater-hop
  name: Skater hop
  pattern: jump
  chain_step: 2
  excluded_areas: [knee, calf, foot, hip, back, shin]
  equipment: []
  set_count: 3
  rep_count: 6
  is_per_side: true
  purpose: Builds power and a stable landing on one leg.
  cues:
    - Stand on one leg, with the knee bent.
    - Hop sideways and land softly on the other leg.
    - Hold each landing for a second before you hop back.
  common_mistake: Landing with the knee falling inwards. Shorten the hop until it stays over the foot.
  figure:
    start:
      view: front
      head: [-16, 148]
      spine: [[-5, 81], [-13, 120]]
      nearArm: [[1, 129], [-16, 105], [-42, 96]]
      farArm: [[-30, 123], [-58, 113], [-85, 108]]
      nearLeg: [[-11, 75], [-20, 44], [-12, 6], [-19, 6]]
      farLeg: [[3, 77], [-6, 40], [-44, 26], [-52, 18]]
      props:
        - kind: arrow
          points: [[18, 30], [38, 42], [60, 32]]
    end:
      view: front
      head: [16, 148]
      spine: [[5, 81], [13, 120]]
      nearArm: [[30, 123], [58, 113], [85, 108]]
      farArm: [[-1, 129], [16, 105], [42, 96]]
      nearLeg: [[11, 75], [20, 44], [12, 6], [19, 6]]
      farLeg: [[-3, 77], [6, 40], [44, 26], [52, 18]]
