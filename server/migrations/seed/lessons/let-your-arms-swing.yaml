- id: let-your-arms-swing
  topic: arms
  position: 40
  title: Let your arms swing
  summary: Relaxed arms balance your legs and set their rhythm.
  xp: 20
  body: |
    Each time a leg swings forward, it tries to twist your body. The opposite arm cancels that twist. Without your arms, your trunk has to do the job, and running costs more energy.

    ## A simple swing

    - **Bend the elbows** to about a right angle. It can open and close a little.
    - **Think backwards.** Send the elbow back and let it return by itself.
    - **Hip to chest.** Your hand brushes past the hip and rises to the lower chest.
    - **Stay on your side.** The hands may drift inwards, but not across the middle of your body.

    On an easy run the swing is small. It grows by itself as you speed up.

    ## Tension starts in the hands

    A clenched fist tightens the forearm, then the shoulder, then the neck. Curl your fingers loosely, as though you were carrying a crisp that you must not break. A phone held in one hand tends to quieten that arm, so use a pocket or a belt.

    ## Arms lead, legs follow

    Arms and legs share one rhythm. On a hill, or at the end of an interval when your legs feel heavy, quicken your elbows and your feet will keep time.
  drill: |
    **Shake out and reset**, every five minutes of an easy run.

    1. Shrug your shoulders to your ears, then let them drop.
    2. Let your arms dangle, and shake your hands for five steps.
    3. Bend your elbows again.
    4. For 20 steps, brush your waistband with your thumbs.
  diagram_description: A runner with low shoulders and elbows bent near a right angle. The hands travel between hip and chest.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <g transform="translate(150 192) scale(1.05)">
        <polyline points="5,-137 19,-111 41,-128" stroke="#5D72CC" stroke-width="9"/>
        <polyline points="0,-89 36,-66 12,-32 24,-22" stroke="#343946" stroke-width="12"/>
        <polyline points="0,-89 1,-46 -12,-6 3,-6" stroke="#4B5262" stroke-width="12"/>
        <polyline points="0,-89 5,-139" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="8" cy="-162" r="11" fill="#FFFFFF"/>
        <polyline points="5,-137 -19,-120 -3,-97" stroke="#7E98FF" stroke-width="9"/>
      </g>
      <path d="M158 108 Q196 104 206 66" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="3 6"/>
      <polyline points="100,66 120,66" stroke="#A9B0BF" stroke-width="1.5"/>
      <text x="94" y="62" fill="#FFFFFF" text-anchor="end">Elbow back,</text>
      <text x="94" y="78" fill="#FFFFFF" text-anchor="end">near 90°</text>
      <text x="216" y="88" fill="#5FE0AE">Hands travel</text>
      <text x="216" y="104" fill="#5FE0AE">hip to chest</text>
      <polyline points="176,38 208,34" stroke="#A9B0BF" stroke-width="1.5"/>
      <text x="216" y="38" fill="#FFFFFF">Shoulders low</text>
    </svg>
