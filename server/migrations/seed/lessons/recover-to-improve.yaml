- id: recover-to-improve
  topic: recovery
  position: 150
  title: Recover to improve
  summary: Training asks the question. You get fitter while you rest.
  xp: 20
  body: |
    You finish a hard run weaker than you began it. Over the next day or two your body repairs the wear and adds a little extra. That extra is your progress, and another hard run too soon interrupts it. This is why your hard days are always at least two days apart.

    ## The big three

    - **Sleep.** Most adults need seven to nine hours, and teenagers more. No gadget comes close.
    - **Food.** Have a meal with carbohydrate and protein within a couple of hours of a long or hard run. Eating too little for your training harms bones as well as results.
    - **Easy days.** They only work if they really are easy.

    ## Signs that you need more

    One flat day means nothing. Several of these together, for several days, mean that it is time to ease off:

    - your easy pace feels like work,
    - your resting heart rate is higher than usual,
    - you sleep badly or feel irritable,
    - soreness lasts more than three days.

    Answer honestly when the app asks how a session felt. Two “too hard” answers in a row lighten the next week.

    ## Missed a run? Let it go

    A few days off cost almost nothing, while squeezing missed runs together is a quick way to get hurt. Never run with a fever. Pause the plan, and it will bring you back gradually.
  drill: |
    **Learn your baseline**, for five mornings.

    1. Before getting up, count your pulse for a full minute.
    2. Rate your legs from 1 (heavy) to 5 (fresh).
    3. After five days you know what is normal for you.
    4. When your pulse is well above it and your legs are heavy, go easy or rest.
  diagram_description: Fitness dips during a hard run, then climbs during sleep and easy days to a level above where it started.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <polyline points="16,100 304,100" stroke="#A9B0BF" stroke-width="1.5" stroke-dasharray="3 6"/>
      <rect x="44" y="24" width="40" height="136" rx="8" fill="#262B36"/>
      <path d="M16 100 H44 C64 100 66 146 92 146 C140 146 170 56 226 56 C262 56 280 70 304 78" stroke="#7E98FF" stroke-width="4"/>
      <circle cx="226" cy="56" r="6" fill="#5FE0AE"/>
      <text x="226" y="38" fill="#5FE0AE" text-anchor="middle">Stronger than before</text>
      <text x="304" y="120" fill="#A9B0BF" text-anchor="end">Where you started</text>
      <text x="64" y="182" fill="#F08C62" text-anchor="middle">Hard run</text>
      <text x="180" y="182" fill="#FFFFFF" text-anchor="middle">Sleep, food, easy days</text>
    </svg>
