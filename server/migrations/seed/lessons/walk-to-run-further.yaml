- id: walk-to-run-further
  topic: run-walk
  position: 90
  title: Walk to run further
  summary: Planned walks are how a running body gets built.
  xp: 20
  body: |
    When you start running, your heart and lungs improve within weeks. Bones and tendons take months. Walk breaks let you collect plenty of exercise while the slower parts catch up.

    ## Walk before you need to

    A break taken on schedule keeps you fresh. A break taken in desperation comes too late to help. Walk when the cue tells you to, even in the first round when it seems silly. The aim is for the last jog to look like the first.

    ## Jog slower than you think

    Your jog may be hardly faster than your walk, and that is right. Take small steps, keep your feet low, and check that you can speak a sentence. Keep the walks purposeful, with your arms swinging.

    ## How you move up

    The jogs get longer by one stage a week at most. If you mark a session as too hard, or report pain, the plan repeats the stage. Repeating is normal, and it is much quicker than recovering from an injury.

    ## What is normal

    Dull soreness in both legs for a day or two is your muscles adapting. Sharp pain, pain in one spot on a bone, or pain that changes how you walk needs rest, and a professional’s opinion if it stays.
  drill: |
    **The slowest jog**, 4 times.

    1. Walk briskly for a minute.
    2. Start jogging without going any faster.
    3. Hold that for 30 seconds, and say a sentence aloud.
    4. Ease back into the walk. That jog is your starting pace.
  diagram_description: Three stages of run-walk. The jogs grow from one minute to five to twenty, while the walks shrink and disappear.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <text x="16" y="22" fill="#FFFFFF">Jog 1 min, walk 90 s</text>
      <rect x="16" y="30" width="12" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="30" y="46" width="20" height="10" rx="4" fill="#4B5262"/>
      <rect x="52" y="30" width="12" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="66" y="46" width="20" height="10" rx="4" fill="#4B5262"/>
      <rect x="88" y="30" width="12" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="102" y="46" width="20" height="10" rx="4" fill="#4B5262"/>
      <rect x="124" y="30" width="12" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="138" y="46" width="20" height="10" rx="4" fill="#4B5262"/>
      <rect x="160" y="30" width="12" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="174" y="46" width="20" height="10" rx="4" fill="#4B5262"/>
      <rect x="196" y="30" width="12" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="210" y="46" width="20" height="10" rx="4" fill="#4B5262"/>
      <rect x="232" y="30" width="12" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="246" y="46" width="20" height="10" rx="4" fill="#4B5262"/>
      <rect x="268" y="30" width="12" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="282" y="46" width="20" height="10" rx="4" fill="#4B5262"/>
      <text x="16" y="86" fill="#FFFFFF">Jog 5 min, walk 2 min</text>
      <rect x="16" y="94" width="67" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="85" y="110" width="25" height="10" rx="4" fill="#4B5262"/>
      <rect x="112" y="94" width="67" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="181" y="110" width="25" height="10" rx="4" fill="#4B5262"/>
      <rect x="208" y="94" width="67" height="26" rx="4" fill="#8DB0F2"/>
      <rect x="277" y="110" width="25" height="10" rx="4" fill="#4B5262"/>
      <text x="16" y="150" fill="#FFFFFF">Jog 20 min</text>
      <rect x="16" y="158" width="286" height="26" rx="4" fill="#8DB0F2"/>
    </svg>
