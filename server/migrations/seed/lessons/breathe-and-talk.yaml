- id: breathe-and-talk
  topic: breathing
  position: 50
  title: Breathe, and talk
  summary: Your breath is a pace gauge that never needs charging.
  xp: 20
  body: |
    Feeling out of breath rarely means that you are breathing wrongly. It nearly always means that you are running faster than you think. Use your nose and mouth together, and let the pace decide the rest.

    ## The talk test

    - **Full sentences:** easy. Most of your running belongs here.
    - **Short phrases:** tempo or threshold.
    - **Single words:** intervals, or the test.

    The talk test adjusts for heat, hills and a bad night’s sleep, which a target pace cannot do. When the two disagree on an easy day, believe your breath.

    ## Breathe low

    Quick, shallow breaths high in the chest move little fresh air. Let your belly and lower ribs widen as you breathe in. If you feel ragged, concentrate on a full breath *out*, and the breath in will look after itself.

    Many runners settle into a rhythm, such as three steps in and three out when running easily, and two and two when working. It is a help, not a rule.

    ## If you get a stitch

    Slow down, press your fingers into the spot and breathe out long through pursed lips. Leaving two hours after a large meal makes stitches rarer.

    > Chest pain, faintness, or breathlessness that does not ease when you stop is not a stitch. Stop and get medical help.
  drill: |
    **Say it aloud**, on your next easy run.

    1. After ten minutes, say your full address out loud.
    2. If you had to gasp in the middle, slow down or walk for a minute.
    3. Count how many steps each breath in and out takes.
    4. Check again every ten minutes. The count should stay the same.
  diagram_description: Three breathing waves. Easy running is slow and allows full sentences, tempo allows short phrases, and intervals allow single words.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <text x="16" y="36" fill="#8DB0F2" font-size="15">Easy</text>
      <text x="16" y="54" fill="#A9B0BF">Full sentences</text>
      <path d="M128 40 q14.7 -32 29.3 0 t29.3 0 t29.3 0 t29.3 0 t29.3 0 t29.3 0" stroke="#8DB0F2" stroke-width="3"/>
      <text x="16" y="96" fill="#7CC9A2" font-size="15">Tempo</text>
      <text x="16" y="114" fill="#A9B0BF">Short phrases</text>
      <path d="M128 100 q8.8 -32 17.6 0 t17.6 0 t17.6 0 t17.6 0 t17.6 0 t17.6 0 t17.6 0 t17.6 0 t17.6 0 t17.6 0" stroke="#7CC9A2" stroke-width="3"/>
      <text x="16" y="156" fill="#F08C62" font-size="15">Intervals</text>
      <text x="16" y="174" fill="#A9B0BF">Single words</text>
      <path d="M128 160 q5.5 -32 11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0 t11.0 0" stroke="#F08C62" stroke-width="3"/>
    </svg>
