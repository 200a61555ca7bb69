- id: strength-for-runners
  topic: strength
  position: 130
  title: Get strong to run
  summary: Two short sessions a week make each stride cheaper.
  xp: 20
  body: |
    Running is a long series of hops from one leg to the other, each landing with two to three times your body weight. Stronger legs handle that with a smaller share of their capacity. Runners who train strength tend to use less energy at the same pace, and two short sessions a week will not make you bulky.

    ## What matters most

    - **Calves** provide much of your push and spring.
    - **Thighs** absorb the landing, especially downhill.
    - **Hips** drive you forward and keep the knee on track.
    - **The trunk** gives all of them something firm to pull against.

    ## How hard is hard enough?

    End each set feeling that you could do two or three more good reps. Lower slowly, and rest for the full time between sets: this is strength work, not more cardio.

    Each exercise is a step in a chain. Reach the top of the rep range in two sessions and your plan moves you to the next step, so record the reps that you really did.

    ## Why it follows the run

    You run on fresh legs, and the day afterwards stays free for recovery. Expect some soreness in the first two weeks. Effort in a muscle is fine; pain in a joint is not. Swap the exercise, and report the pain when you finish.
  drill: |
    **Compare your sides**, on a rest day. Skip it if a calf, foot or shin is injured.

    1. Stand on one foot, with your fingertips on a wall.
    2. Rise for one second and lower for one, until you lose height.
    3. Rest for two minutes, then count the other side.
    4. Start one-sided exercises with the weaker leg, and compare again in a month.
  diagram_description: 'Three exercises for the muscles that runners need most: a split squat for the thighs, a bridge for the hips and a heel raise for the calves.'
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <polyline points="12,164 308,164" stroke="#3A4050" stroke-width="2"/>
      <g transform="translate(56 163) scale(0.8)">
        <polyline points="-0,-101 -21,-80 0,-62" stroke="#6C7384" stroke-width="9"/>
        <polyline points="-2,-53 -8,-10 -49,-19 -42,-6" stroke="#655A8C" stroke-width="12"/>
        <polyline points="-2,-53 41,-48 36,-6 51,-6" stroke="#A892EA" stroke-width="12"/>
        <polyline points="-2,-53 -0,-103" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="1" cy="-126" r="11" fill="#FFFFFF"/>
        <polyline points="-0,-101 -21,-80 0,-62" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <g transform="translate(182 163) scale(0.74)">
        <polyline points="-48,-11 -20,-4 8,-5" stroke="#6C7384" stroke-width="9"/>
        <polyline points="-5,-32 35,-47 46,-6 61,-6" stroke="#655A8C" stroke-width="12"/>
        <polyline points="-5,-32 35,-47 46,-6 61,-6" stroke="#A892EA" stroke-width="12"/>
        <polyline points="-5,-32 -50,-10" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="-73" cy="-11" r="11" fill="#FFFFFF"/>
        <polyline points="-48,-11 -20,-4 8,-5" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <g transform="translate(284 163) scale(0.78)">
        <polyline points="6,-151 -14,-130 8,-112" stroke="#6C7384" stroke-width="9"/>
        <polyline points="6,-103 1,-60 -40,-54 -43,-39" stroke="#655A8C" stroke-width="12"/>
        <polyline points="6,-103 6,-60 6,-18 15,-6" stroke="#A892EA" stroke-width="12"/>
        <polyline points="6,-103 6,-153" stroke="#FFFFFF" stroke-width="19"/>
        <circle cx="6" cy="-176" r="11" fill="#FFFFFF"/>
        <polyline points="6,-151 -14,-130 8,-112" stroke="#B9BFCC" stroke-width="9"/>
      </g>
      <text x="56" y="187" fill="#FFFFFF" text-anchor="middle">Thighs</text>
      <text x="174" y="187" fill="#FFFFFF" text-anchor="middle">Hips</text>
      <text x="280" y="187" fill="#FFFFFF" text-anchor="middle">Calves</text>
    </svg>
