- id: pace-your-test
  topic: test
  position: 80
  title: Pace your test
  summary: A few honest minutes set every pace in your plan.
  xp: 20
  body: |
    The test asks one thing: how far can you run in five or six minutes? That is about as long as most people can hold their **maximal aerobic speed (MAS)**, the speed at which the body uses oxygen as fast as it can.

    Your average speed is your MAS. Cover 1,200 m in six minutes and it is 12 km/h. Multiply by 3.5 for an estimate of your VO₂max: 42.

    ## Set it up well

    - Choose a flat, open route with no crossings or tight turns. A track is ideal.
    - Come rested, two hours or more after a meal, and avoid strong heat or wind.
    - Do the whole warm-up.

    ## Run it evenly

    - **First minute:** settle. It should feel a little too comfortable.
    - **The middle:** hold that speed. The same pace will feel harder each minute.
    - **Last minute:** give what is left.

    If you had to walk, you started too fast. If you could sprint the whole last minute, you started too slowly. Afterwards, keep walking until your breathing calms.

    ## Compare like with like

    Retest with the same duration, on the same route. Small changes can be down to weather or pacing, so trust the trend over several tests.

    > This is an all-out effort. Do not take it when you are ill. Stop at once and get medical help if you have chest pain, feel faint, or notice an irregular heartbeat or unusual breathlessness.
  drill: |
    **Rehearse the first minute**, a few days before, if you are cleared to take the test.

    1. Warm up for ten minutes.
    2. Run for one minute at a speed that you think you could hold for six.
    3. Walk for two minutes, then repeat.
    4. If you were gasping at the end of either minute, start slower on the day.
  diagram_description: Six bars, one for each minute of the test. The effort rises from controlled in the first minute to all-out in the last.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <text x="16" y="22" fill="#A9B0BF">How hard it should feel</text>
      <rect x="16" y="98" width="43" height="52" rx="7" fill="#7CC9A2"/>
      <rect x="65" y="84" width="43" height="66" rx="7" fill="#EDC15C"/>
      <rect x="114" y="74" width="43" height="76" rx="7" fill="#EDC15C"/>
      <rect x="163" y="64" width="43" height="86" rx="7" fill="#EDC15C"/>
      <rect x="212" y="52" width="43" height="98" rx="7" fill="#F08C62"/>
      <rect x="261" y="30" width="43" height="120" rx="7" fill="#F08C62"/>
      <text x="37" y="141" fill="#14161C" text-anchor="middle" font-size="15">1</text>
      <text x="86" y="141" fill="#14161C" text-anchor="middle" font-size="15">2</text>
      <text x="135" y="141" fill="#14161C" text-anchor="middle" font-size="15">3</text>
      <text x="184" y="141" fill="#14161C" text-anchor="middle" font-size="15">4</text>
      <text x="233" y="141" fill="#14161C" text-anchor="middle" font-size="15">5</text>
      <text x="282" y="141" fill="#14161C" text-anchor="middle" font-size="15">6</text>
      <text x="37" y="172" fill="#FFFFFF" text-anchor="middle">Settle</text>
      <text x="135" y="172" fill="#FFFFFF" text-anchor="middle">Hold the pace</text>
      <text x="258" y="172" fill="#FFFFFF" text-anchor="middle">Give the rest</text>
      <text x="160" y="192" fill="#A9B0BF" text-anchor="middle">Minutes</text>
    </svg>
