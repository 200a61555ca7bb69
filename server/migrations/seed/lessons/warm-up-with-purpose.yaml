- id: warm-up-with-purpose
  topic: warm-up
  position: 70
  title: Warm up with purpose
  summary: Move before you run. Save the long stretches for afterwards.
  xp: 20
  body: |
    Warm muscles contract faster and take up oxygen sooner. That is why the first interval feels dreadful without a warm-up, and ordinary with one. The harder the session, the more preparation it needs.

    ## Before an easy run

    A couple of minutes of leg swings, circles and marching is enough. Then let the first five minutes be the slowest of the day.

    ## Before a hard session, a test or a race

    1. **Mobilise** for two or three minutes.
    2. **Jog easily** for at least ten, until you are just starting to sweat.
    3. **Add three strides:** 15 seconds of smooth acceleration to a fast, relaxed pace, with a walk after each.

    Start within about five minutes, before you cool down again. Allow longer on cold days and early mornings.

    ## What about stretching?

    Long, still holds do not warm you up, and they have not been shown to prevent running injuries when done beforehand. They are good for keeping your range of motion and for winding down, so your plan puts them after the run.

    ## Use it as a check

    Stiffness that fades as you warm up is normal. Pain that grows, or makes you limp, is a reason to stop for the day.
  drill: |
    **Three strides**, after ten easy minutes.

    1. Find a flat, clear stretch of path.
    2. Build speed for five seconds, float for five and ease off for five.
    3. Keep your face and hands loose. It is not a sprint.
    4. Walk for 45 seconds, and go again.
  diagram_description: 'A warm-up as rising bars: mobility, ten minutes of easy jogging, three short strides, then the session.'
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M20 118 C80 100 130 62 200 44 S280 34 300 34" stroke="#5FE0AE" stroke-width="2" stroke-dasharray="3 6"/>
      <text x="20" y="56" fill="#5FE0AE">Warm muscles</text>
      <rect x="16" y="136" width="62" height="18" rx="5" fill="#6CC8CF"/>
      <rect x="82" y="118" width="108" height="36" rx="5" fill="#8DB0F2"/>
      <rect x="194" y="84" width="10" height="70" rx="4" fill="#EDC15C"/>
      <rect x="212" y="84" width="10" height="70" rx="4" fill="#EDC15C"/>
      <rect x="230" y="84" width="10" height="70" rx="4" fill="#EDC15C"/>
      <rect x="205" y="142" width="6" height="12" rx="3" fill="#4B5262"/>
      <rect x="223" y="142" width="6" height="12" rx="3" fill="#4B5262"/>
      <rect x="241" y="142" width="6" height="12" rx="3" fill="#4B5262"/>
      <rect x="250" y="64" width="54" height="90" rx="5" fill="#F08C62"/>
      <text x="47" y="173" fill="#FFFFFF" text-anchor="middle">Mobility</text>
      <text x="47" y="190" fill="#A9B0BF" text-anchor="middle">2–3 min</text>
      <text x="136" y="173" fill="#FFFFFF" text-anchor="middle">Easy jog</text>
      <text x="136" y="190" fill="#A9B0BF" text-anchor="middle">10 min</text>
      <text x="218" y="173" fill="#FFFFFF" text-anchor="middle">Strides</text>
      <text x="218" y="190" fill="#A9B0BF" text-anchor="middle">3 × 15 s</text>
      <text x="279" y="173" fill="#FFFFFF" text-anchor="middle">Session</text>
    </svg>
