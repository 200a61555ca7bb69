- id: race-your-plan
  topic: race-day
  position: 160
  title: Race your plan
  summary: The training is done. The day is about not wasting it.
  xp: 20
  body: |
    In the last days before a race you cannot gain fitness, only lose freshness. Your plan cuts the running back, which often leaves people restless and heavy-legged. That is normal. Do not test yourself.

    ## Nothing new

    Wear shoes and clothes that you have run in, and eat the breakfast you had before your long runs, two to three hours before the start. Lay everything out the night before. One poor night’s sleep will not spoil your race.

    ## Three parts

    - **The first tenth: hold back.** With the crowd and the nerves, goal pace will feel like jogging. Let people go.
    - **The middle: lock in.** Settle on your pace, relax your shoulders, and think only as far as the next marker.
    - **The last fifth: race.** If you have anything left, pick a runner ahead and reel them in.

    Your phone will usually measure a little more than the official distance, because nobody runs the perfect line. Check your time against the course markers.

    ## Have three goals

    Choose one for a perfect day, one for an ordinary day, and one that you can be proud of whatever happens. In heat or strong wind, move to the second before you start, not halfway round.

    > Do not race with a fever. Stop and find a medic if you have chest pain, or feel faint or confused.
  drill: |
    **Dress rehearsal**, on an easy run a week or two before.

    1. Get up and eat as you will on race day.
    2. Run at the race’s start time, in your full kit.
    3. Include two minutes at goal pace, to learn how it feels when you are fresh.
    4. Change anything that rubbed, bounced or sat badly.
  diagram_description: 'A race in three parts: the first tenth just below goal pace, the middle at goal pace, and the last fifth faster if you can.'
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <text x="16" y="22" fill="#A9B0BF">Your pace against the goal</text>
      <rect x="16" y="92" width="50" height="58" rx="7" fill="#8DB0F2"/>
      <rect x="70" y="78" width="176" height="72" rx="7" fill="#7CC9A2"/>
      <rect x="250" y="58" width="54" height="92" rx="7" fill="#F08C62"/>
      <polyline points="16,78 304,78" stroke="#FFFFFF" stroke-width="1.5" stroke-dasharray="3 6"/>
      <text x="158" y="68" fill="#FFFFFF" text-anchor="middle">Goal pace</text>
      <text x="16" y="172" fill="#FFFFFF">Hold back</text>
      <text x="158" y="172" fill="#FFFFFF" text-anchor="middle">Lock in</text>
      <text x="304" y="172" fill="#FFFFFF" text-anchor="end">Race</text>
      <text x="16" y="190" fill="#A9B0BF">First 10%</text>
      <text x="304" y="190" fill="#A9B0BF" text-anchor="end">Last 20%</text>
    </svg>
