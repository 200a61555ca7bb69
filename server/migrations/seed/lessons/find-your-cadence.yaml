- id: find-your-cadence
  topic: cadence
  position: 20
  title: Find your cadence
  summary: Slightly quicker steps soften every landing. There is no magic number.
  xp: 20
  body: |
    Cadence is the number of steps you take in a minute. Your speed is cadence multiplied by step length, so at any pace you can choose between fewer long steps and more short ones.

    ## Forget 180

    You may have heard that everyone should run at 180 steps a minute. That figure came from watching elite runners race. Cadence rises with speed and tends to be lower in taller people, so on an easy run anything from about 150 to 180 can be right.

    ## Why a little quicker helps

    With shorter steps you bounce less and land closer to your body, so your knees and hips absorb less on each landing. A change of about 5% is enough to make a difference: from 156 to 164, for example.

    It is worth trying if:

    - your landings are loud,
    - your foot lands well ahead of your knee, or
    - your knees or shins often complain after a run.

    If you run comfortably and without pain, your own rhythm is probably fine.

    ## Keep the speed the same

    The usual mistake is to speed up. Quicker steps must also be *shorter* steps. It feels busy for a few weeks, so practise in short stretches and let the rest of the run be natural.
  drill: |
    **Count and nudge**, during an easy run.

    1. Count your right foot’s landings for 30 seconds. Multiply by four for your cadence.
    2. Run for a minute with shorter, quicker steps at the same pace.
    3. Count again, aiming for two more landings than before.
    4. Run normally for three minutes. Repeat four times.
  diagram_description: The same distance covered in five long, high steps and in seven short, low steps.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <text x="16" y="24" fill="#FF8A78">Long, slow steps</text>
      <text x="304" y="24" fill="#A9B0BF" text-anchor="end">more bounce</text>
      <polyline points="20,76 300,76" stroke="#3A4050" stroke-width="2"/>
      <path d="M24 70 q27 -60 54 0" stroke="#FF8A78" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M78 70 q27 -60 54 0" stroke="#FF8A78" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M133 70 q27 -60 54 0" stroke="#FF8A78" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M187 70 q27 -60 54 0" stroke="#FF8A78" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M242 70 q27 -60 54 0" stroke="#FF8A78" stroke-width="2" stroke-dasharray="2 5"/>
      <rect x="15" y="71" width="18" height="9" rx="4" fill="#FF8A78"/>
      <rect x="69" y="71" width="18" height="9" rx="4" fill="#FF8A78"/>
      <rect x="124" y="71" width="18" height="9" rx="4" fill="#FF8A78"/>
      <rect x="178" y="71" width="18" height="9" rx="4" fill="#FF8A78"/>
      <rect x="233" y="71" width="18" height="9" rx="4" fill="#FF8A78"/>
      <rect x="287" y="71" width="18" height="9" rx="4" fill="#FF8A78"/>
      <text x="16" y="124" fill="#5FE0AE">Shorter, quicker steps</text>
      <text x="304" y="124" fill="#A9B0BF" text-anchor="end">same speed</text>
      <polyline points="20,168 300,168" stroke="#3A4050" stroke-width="2"/>
      <path d="M24 162 q19 -43 39 0" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M63 162 q19 -43 39 0" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M102 162 q19 -43 39 0" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M141 162 q19 -43 39 0" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M179 162 q19 -43 39 0" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M218 162 q19 -43 39 0" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="2 5"/>
      <path d="M257 162 q19 -43 39 0" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="2 5"/>
      <rect x="15" y="163" width="18" height="9" rx="4" fill="#5FE0AE"/>
      <rect x="54" y="163" width="18" height="9" rx="4" fill="#5FE0AE"/>
      <rect x="93" y="163" width="18" height="9" rx="4" fill="#5FE0AE"/>
      <rect x="132" y="163" width="18" height="9" rx="4" fill="#5FE0AE"/>
      <rect x="170" y="163" width="18" height="9" rx="4" fill="#5FE0AE"/>
      <rect x="209" y="163" width="18" height="9" rx="4" fill="#5FE0AE"/>
      <rect x="248" y="163" width="18" height="9" rx="4" fill="#5FE0AE"/>
      <rect x="287" y="163" width="18" height="9" rx="4" fill="#5FE0AE"/>
    </svg>
