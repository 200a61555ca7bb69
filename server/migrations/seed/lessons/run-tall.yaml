- id: run-tall
  topic: posture
  position: 10
  title: Run tall
  summary: One line from ankle to ear makes everything else easier.
  xp: 20
  body: |
    Good running posture is not a pose that you hold. It is a stack: head over chest, chest over hips, hips over the foot on the ground. When the stack is in place, your glutes can push and your ribs have room to move.

    ## Lean from the ankles

    Runners do lean forward, but only by a few degrees, and the lean belongs to the whole body. Bending at the waist looks similar and does the opposite: the hips stay behind, and the foot has to reach out in front to catch you.

    ## Three things to feel

    - **Eyes ahead.** Look at the ground 20 to 30 steps away. Where the eyes drop, the head and chest follow.
    - **Hips forward.** Imagine being towed gently by your belt buckle.
    - **Shoulders loose.** Let them hang. Tall does not mean stiff.

    ## When you get tired

    Posture goes late in a run, not early. Most people start to sit, as if into a low chair. You cannot think about form for an hour, so pick a trigger, such as every street corner or every split, and check just one thing: *am I tall?* If you cannot get tall again, slow down or walk for a minute. The trunk and hip work in your plan makes that moment come later.
  drill: |
    **Fall and go**, 4 times, after your warm-up.

    1. Stand tall, with your feet under your hips.
    2. Tip forward from the ankles, keeping your body straight.
    3. When you have to take a step, run on for 20 easy steps.
    4. Walk back, and notice how little lean you needed.
  diagram_description: Two runners from the side. One folds at the waist with the hips behind the foot. The other leans slightly, in one line from ankle to head.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <polyline points="12,164 308,164" stroke="#3A4050" stroke-width="2"/>
      <g transform="translate(78 163) scale(0.82)">
        <polyline points="11,-121 19,-93 44,-105" stroke="#6C7384" stroke-width="9"/>
        <polyline points="-14,-80 -3,-38 -42,-24 -40,-9" stroke="#874C46" stroke-width="12"/>
        <polyline points="-14,-80 15,-48 12,-6 27,-6" stroke="#FF8A78" stroke-width="12"/>
        <polyline points="-14,-80 -5,-104 12,-122" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="32" cy="-134" r="11" fill="#FFFFFF"/>
        <polyline points="11,-121 -14,-106 0,-82" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <polyline points="222,163 242,8" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="3 6"/>
      <g transform="translate(222 163) scale(0.82)">
        <polyline points="20,-139 33,-113 55,-130" stroke="#6C7384" stroke-width="9"/>
        <polyline points="13,-91 51,-71 25,-38 37,-28" stroke="#47559A" stroke-width="12"/>
        <polyline points="13,-91 7,-48 0,-7 15,-7" stroke="#7E98FF" stroke-width="12"/>
        <polyline points="13,-91 20,-141" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="23" cy="-163" r="11" fill="#FFFFFF"/>
        <polyline points="20,-139 -3,-120 15,-98" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <text x="80" y="187" fill="#FF8A78" text-anchor="middle">Folded at the waist</text>
      <text x="232" y="187" fill="#5FE0AE" text-anchor="middle">One line from the ankle</text>
    </svg>
