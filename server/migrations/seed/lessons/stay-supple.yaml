- id: stay-supple
  topic: mobility
  position: 140
  title: Stay supple
  summary: Swing before the run, hold after it, and never force either.
  xp: 20
  body: |
    Runners do not need to do the splits. You need enough movement in a few places to stride freely: ankles that bend, hips that let the leg trail behind, and a back that turns a little.

    ## Two kinds, two moments

    **Dynamic** moves, such as swings, circles and marches, take a joint through its range without stopping. They warm you up, so they come before the run.

    **Static** stretches hold one position. Done regularly they increase your range, and warm muscles take to them best, so they come after.

    ## How to hold a stretch

    - Ease in until you feel a mild pull, about 4 out of 10.
    - Stay for 30 seconds, breathing slowly. Do not bounce.
    - If the pull fades, sink a little further.

    Tingling, pinching or sharp pain means that you should come out of it.

    ## What stretching will not do

    It does little for next-day soreness, and it does not cure an injury. A sore tendon, such as the Achilles, can be irritated by hard stretching. This is why your plan leaves out stretches for an area that you have marked as injured. If one place feels tight after every run, it may need strengthening more than lengthening.
  drill: |
    **Knee to wall**, to check your ankles. Skip it if one is injured.

    1. Face a wall, with your toes a hand’s width from it.
    2. Bend that knee towards the wall, keeping the heel down.
    3. Move the foot until you find the furthest point from which the knee still touches.
    4. Give the stiffer side an extra calf stretch, and check again in a month.
  diagram_description: A runner swings a leg before the run, and holds a kneeling hip stretch after it.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <polyline points="12,156 308,156" stroke="#3A4050" stroke-width="2"/>
      <g transform="translate(62 155) scale(0.8)">
        <polyline points="2,-139 -19,-118 2,-100" stroke="#6C7384" stroke-width="9"/>
        <polyline points="0,-91 0,-48 0,-6 15,-6" stroke="#437B82" stroke-width="12"/>
        <polyline points="0,-91 40,-75 78,-56 88,-67" stroke="#6CC8CF" stroke-width="12"/>
        <polyline points="0,-91 2,-141" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="3" cy="-164" r="11" fill="#FFFFFF"/>
        <polyline points="2,-139 -19,-118 2,-100" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <g transform="translate(226 155) scale(0.8)">
        <polyline points="19,-92 -0,-70 22,-53" stroke="#6C7384" stroke-width="9"/>
        <polyline points="20,-44 63,-46 50,-6 65,-6" stroke="#437B82" stroke-width="12"/>
        <polyline points="20,-44 0,-6 -42,-6 -57,-4" stroke="#6CC8CF" stroke-width="12"/>
        <polyline points="20,-44 18,-94" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="18" cy="-117" r="11" fill="#FFFFFF"/>
        <polyline points="19,-92 -0,-70 22,-53" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <text x="80" y="176" fill="#FFFFFF" text-anchor="middle">Before: keep moving</text>
      <text x="80" y="193" fill="#A9B0BF" text-anchor="middle">30 s each</text>
      <text x="236" y="176" fill="#FFFFFF" text-anchor="middle">After: hold still</text>
      <text x="236" y="193" fill="#A9B0BF" text-anchor="middle">30 s a side</text>
    </svg>
