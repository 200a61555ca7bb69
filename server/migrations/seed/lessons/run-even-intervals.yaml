- id: run-even-intervals
  topic: intervals
  position: 110
  title: Run even intervals
  summary: The best session is the one whose last repeat matches its first.
  xp: 20
  body: |
    You could hold your maximal aerobic speed for about six minutes in one go. Cut it into pieces with short recoveries and you can collect twice that or more. Those minutes near your ceiling are what raise it.

    ## Fast is not flat out

    An interval pace is well short of a sprint. The first repeat should feel almost too easy, the middle ones like honest work, and the last one hard but tidy. Finish knowing that you could have done one more.

    Run the first repeat too fast and the rest fall below the target. You suffer more and collect *fewer* useful minutes.

    ## The recovery is part of the work

    Jog very slowly, or walk if you must, but keep moving and start again on time. The break is short on purpose: your heart rate stays up, so you reach the useful zone sooner in the next repeat.

    ## Go by feel on short repeats

    GPS pace needs several seconds to settle, and heart rate lags by much longer. For anything under a minute, build speed over the first few steps, run tall and relaxed, and check the pace afterwards.

    ## Know when to stop

    If you miss the pace on two repeats in a row, or your form falls apart, skip to the cool-down and mark the session as too hard. The plan learns more from that than from a struggle.
  drill: |
    **Hit the same mark**, in your next interval session.

    1. Start the first repeat at a landmark, and notice where it ends.
    2. Recover near that spot, then run the next repeat back the other way.
    3. Try to finish each repeat within a few steps of your marks.
    4. If you fall short twice, start the next session more gently.
  diagram_description: Two sets of five repeats. In one, each repeat is slower than the one before. In the other, all five are equal.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <text x="16" y="20" fill="#FF8A78">Too fast, then fading</text>
      <rect x="16" y="30" width="42" height="58" rx="5" fill="#FF8A78"/>
      <rect x="75" y="40" width="42" height="48" rx="5" fill="#FF8A78"/>
      <rect x="134" y="52" width="42" height="36" rx="5" fill="#FF8A78"/>
      <rect x="193" y="62" width="42" height="26" rx="5" fill="#FF8A78"/>
      <rect x="252" y="70" width="42" height="18" rx="5" fill="#FF8A78"/>
      <rect x="61" y="80" width="11" height="8" rx="3" fill="#4B5262"/>
      <rect x="120" y="80" width="11" height="8" rx="3" fill="#4B5262"/>
      <rect x="179" y="80" width="11" height="8" rx="3" fill="#4B5262"/>
      <rect x="238" y="80" width="11" height="8" rx="3" fill="#4B5262"/>
      <text x="16" y="124" fill="#5FE0AE">Even from first to last</text>
      <rect x="16" y="140" width="42" height="44" rx="5" fill="#5FE0AE"/>
      <rect x="75" y="140" width="42" height="44" rx="5" fill="#5FE0AE"/>
      <rect x="134" y="140" width="42" height="44" rx="5" fill="#5FE0AE"/>
      <rect x="193" y="140" width="42" height="44" rx="5" fill="#5FE0AE"/>
      <rect x="252" y="140" width="42" height="44" rx="5" fill="#5FE0AE"/>
      <rect x="61" y="176" width="11" height="8" rx="3" fill="#4B5262"/>
      <rect x="120" y="176" width="11" height="8" rx="3" fill="#4B5262"/>
      <rect x="179" y="176" width="11" height="8" rx="3" fill="#4B5262"/>
      <rect x="238" y="176" width="11" height="8" rx="3" fill="#4B5262"/>
    </svg>
