- id: land-under-your-hips
  topic: foot-strike
  position: 30
  title: Land under your hips
  summary: Where your foot lands matters more than which part lands first.
  xp: 20
  body: |
    Heel, midfoot or forefoot? Most distance runners land on the heel, including many fast ones, and no pattern has been shown to prevent injuries for everyone. Switching only moves the load: a heel landing asks more of the knee, and a forefoot landing asks more of the calf and Achilles tendon.

    ## The real problem is reaching

    When the foot lands far ahead of you on a straight leg, it works as a brake. You feel the jolt, lose a little speed, and have to push to win it back, thousands of times in a run. This is called overstriding.

    In a good landing:

    - the knee is slightly bent,
    - the shin is close to upright, and
    - the foot is already moving backwards as it meets the ground.

    ## Use your ears

    You cannot see your own landing, but you can hear it. Slapping or thudding usually means reaching. Ask yourself to run *quietly* and your body will find the answer without further instructions.

    ## Change slowly

    Do not force yourself onto your toes. Calves and feet need months to adapt to a new pattern, and the same goes for much flatter shoes. To go faster, push the ground further behind you instead of reaching further in front.
  drill: |
    **Quiet feet**, 4 times, without headphones.

    1. Jog on the spot for 15 seconds. Your feet land under you.
    2. Lean slightly and let that jog carry you forward.
    3. Run for 30 seconds, as quietly as you can.
    4. Walk for 30 seconds.
  diagram_description: One runner lands on a straight leg far ahead of the hip. The other lands with a soft knee, close under the hip.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <polyline points="12,164 308,164" stroke="#3A4050" stroke-width="2"/>
      <polyline points="66,20 66,163" stroke="#A9B0BF" stroke-width="1.5" stroke-dasharray="3 6"/>
      <g transform="translate(66 163) scale(0.82)">
        <polyline points="-2,-127 12,-101 34,-119" stroke="#6C7384" stroke-width="9"/>
        <polyline points="0,-79 -20,-41 -60,-27 -58,-12" stroke="#874C46" stroke-width="12"/>
        <polyline points="0,-79 29,-47 44,-8 57,-16" stroke="#FF8A78" stroke-width="12"/>
        <polyline points="0,-79 -2,-129" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="-3" cy="-152" r="11" fill="#FFFFFF"/>
        <polyline points="-2,-127 -24,-108 -6,-87" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <polyline points="66,172 102,172" stroke="#FF8A78" stroke-width="3"/>
      <polyline points="232,14 232,163" stroke="#A9B0BF" stroke-width="1.5" stroke-dasharray="3 6"/>
      <g transform="translate(232 163) scale(0.82)">
        <polyline points="5,-134 19,-108 41,-125" stroke="#6C7384" stroke-width="9"/>
        <polyline points="0,-86 -11,-44 -53,-41 -56,-26" stroke="#47559A" stroke-width="12"/>
        <polyline points="0,-86 19,-48 14,-6 29,-6" stroke="#7E98FF" stroke-width="12"/>
        <polyline points="0,-86 5,-136" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="8" cy="-159" r="11" fill="#FFFFFF"/>
        <polyline points="5,-134 -17,-115 1,-94" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <polyline points="232,172 243,172" stroke="#5FE0AE" stroke-width="3"/>
      <text x="80" y="191" fill="#FF8A78" text-anchor="middle">Reaching ahead</text>
      <text x="236" y="191" fill="#5FE0AE" text-anchor="middle">Close under the hip</text>
    </svg>
