- id: supported-single-leg-stand
  name: Supported single-leg stand
  pattern: balance
  chain_step: 1
  excluded_areas: []
  equipment: []
  set_count: 2
  duration_sec: 20
  is_per_side: true
  purpose: Sharpens the balance you rely on for kerbs, trails and stairs.
  cues:
    - Stand behind a chair with your fingertips on its back.
    - Lift one foot and fix your eyes on a point ahead.
    - Use your hand less as you get steadier.
  common_mistake: Locking the standing knee. Keep it soft and let the foot make small corrections.
  figure:
    start:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [18, 116], [40, 99]]
      farArm: [[0, 139], [-1, 110], [1, 82]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      props:
        - kind: chair
          points: [[82, 44], [42, 44]]
    end:
      view: side
      head: [0, 164]
      spine: [[0, 91], [0, 141]]
      nearArm: [[0, 139], [18, 116], [40, 99]]
      farArm: [[0, 139], [-1, 110], [1, 82]]
      nearLeg: [[0, 91], [0, 48], [0, 6], [15, 6]]
      farLeg: [[0, 91], [2, 48], [-40, 41], [-41, 26]]
      props:
        - kind: chair
          points: [[82, 44], [42, 44]]
