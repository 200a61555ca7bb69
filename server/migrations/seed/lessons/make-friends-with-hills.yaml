- id: make-friends-with-hills
  topic: hills
  position: 100
  title: Make friends with hills
  summary: Keep the effort steady and let the pace change.
  xp: 20
  body: |
    A hill only hurts if you try to run it at your flat pace. Even a gentle slope raises the cost of each step a lot, so hold your *effort* steady and let the pace fall. On an easy day, ignore the pace target until the road levels out.

    ## Going up

    - Shorten your steps and keep their rhythm, like changing to a lower gear.
    - Lean into the slope from your ankles, without folding at the waist.
    - Drive your elbows back, and look a few steps ahead.

    If you can no longer talk, walk. On a steep slope a brisk walk is nearly as fast and costs less. Experienced trail runners do it all the time.

    ## Over the top

    Most people arrive at the top spent, and crawl away from it. Start the climb a little slower than feels necessary, so that you can pick up your normal stride as soon as it flattens.

    ## Coming down

    Descending is easy on the lungs and hard on the thighs, which brake on every step. That is why they are sore two days later. Leaning back and reaching with your heels makes it worse. Stay over your feet, take quick, light steps with soft knees, and add long descents gradually.
  drill: |
    **Even breathing**, 3 times, on a gentle hill.

    1. On the flat, count your steps for each breath.
    2. Climb for 30 seconds, shortening your steps to keep that count.
    3. Run ten more steps at your normal stride.
    4. Come down with quick, quiet feet.
  diagram_description: A runner climbs a hill with short steps, and another descends with quick feet, at the same effort.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M0 178 L136 134 Q160 126 184 134 L320 178 V200 H0 Z" fill="#262B36"/>
      <g transform="translate(70 155) scale(0.66)">
        <polyline points="18,-133 31,-107 53,-124" stroke="#6C7384" stroke-width="9"/>
        <polyline points="6,-86 46,-71 31,-32 45,-30" stroke="#47559A" stroke-width="12"/>
        <polyline points="6,-86 17,-44 0,-6 14,-11" stroke="#7E98FF" stroke-width="12"/>
        <polyline points="6,-86 18,-135" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="24" cy="-157" r="11" fill="#FFFFFF"/>
        <polyline points="18,-133 -5,-114 13,-92" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <g transform="translate(246 153) scale(0.66)">
        <polyline points="7,-134 23,-110 51,-115" stroke="#6C7384" stroke-width="9"/>
        <polyline points="0,-86 -7,-44 -49,-47 -53,-33" stroke="#47559A" stroke-width="12"/>
        <polyline points="0,-86 13,-45 10,-3 24,2" stroke="#7E98FF" stroke-width="12"/>
        <polyline points="0,-86 7,-136" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="10" cy="-158" r="11" fill="#FFFFFF"/>
        <polyline points="7,-134 -16,-115 -6,-89" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <text x="16" y="20" fill="#FFFFFF">Up: short steps</text>
      <text x="304" y="20" fill="#FFFFFF" text-anchor="end">Down: quick feet</text>
      <text x="160" y="184" fill="#5FE0AE" text-anchor="middle">The same effort on both sides</text>
    </svg>
