- id: keep-easy-runs-easy
  topic: pacing
  position: 60
  title: Keep easy runs easy
  summary: Why most of your running should feel almost too slow.
  xp: 20
  body: |
    The most common training mistake is to run every day at the same fairly hard pace. It is too fast to recover from and too slow to count as speed work. Your plan keeps at least four minutes in five easy, so that the fifth can be properly hard.

    ## What each pace is for

    Your paces are shares of your maximal aerobic speed (MAS), which the test measures.

    - **Easy, 60–70%.** Builds your heart, muscles and tendons at little cost.
    - **Tempo, 80–85%.** Teaches you to hold a steady, purposeful effort.
    - **Threshold, 90%.** Raises the speed that you can sustain.
    - **Intervals, 100–110%.** Lifts your aerobic ceiling.

    Beating the target does not make a session better. It makes it a different session, and the next one pays for it.

    ## The first minutes lie

    Your breathing takes two or three minutes to catch up with your legs, so any pace feels fine at first. Start at the slow end of the range. In a race, run the first tenth a little slower than your goal pace: seconds gained early usually cost more later.

    ## Do not chase the number

    GPS pace wobbles near buildings and trees. Respond to a trend over half a minute, not to one reading. In heat or wind, slow down and keep the effort.
  drill: |
    **Out and back**, on a flat easy run.

    1. Run out for ten minutes, slower than you want to.
    2. Turn round and run back without looking at your phone.
    3. Aim to arrive in nine and a half to ten minutes, still able to talk.
    4. If the way back took longer, start more gently next time.
  diagram_description: Speed over a run. A fast start fades to a slow finish, while a patient start holds steady and ends faster.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <polyline points="20,24 20,160 304,160" stroke="#3A4050" stroke-width="2"/>
      <text x="28" y="22" fill="#A9B0BF">Speed</text>
      <path d="M24 48 C90 44 130 70 180 100 S270 140 300 144" stroke="#FF8A78" stroke-width="3" stroke-dasharray="2 7"/>
      <path d="M24 100 C80 88 140 86 200 84 S270 76 300 62" stroke="#5FE0AE" stroke-width="4"/>
      <circle cx="300" cy="62" r="5" fill="#5FE0AE"/>
      <text x="104" y="44" fill="#FF8A78">Fast start, long fade</text>
      <text x="30" y="122" fill="#5FE0AE">Patient start</text>
      <text x="20" y="182" fill="#A9B0BF">Start</text>
      <text x="304" y="182" fill="#A9B0BF" text-anchor="end">Finish</text>
    </svg>
