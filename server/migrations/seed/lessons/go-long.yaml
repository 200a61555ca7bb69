- id: go-long
  topic: long-run
  position: 120
  title: Go long, and fuel it
  summary: The week’s slowest run builds the most endurance.
  xp: 20
  body: |
    The long run teaches your muscles to keep going: more small blood vessels, a better use of fat as fuel, and legs that hold their form when tired. All of that comes from *time*, not speed, which is why your plan gives it in minutes.

    ## Start slower than usual

    Stay at the slow end of your easy range for the first third. You should finish tired but sure that you could do ten minutes more. Walking a hill, or while you drink, takes nothing away.

    ## Resist the big leap

    One run that is far longer than anything you have done lately is a common road to injury. Your planned long run grows by no more than a tenth over your longest run of the past month. On a good day, keep to it and enjoy feeling fresh.

    ## Eating and drinking

    - **Up to about 75 minutes:** a normal meal two or three hours before is enough.
    - **Longer:** take 30 to 60 grams of carbohydrate an hour, starting in the first 45 minutes. A gel or a banana has about 25.
    - **Water:** drink when you are thirsty, and carry some in the heat. Forcing down more than you want can be harmful.

    Your stomach needs training too, so try your race food here first. If you have diabetes or another condition that affects what you eat, ask your doctor how to fuel.
  drill: |
    **Run it in thirds**, on your next long run.

    1. First third: so easy that it feels like cheating.
    2. Second third: your normal easy pace. Eat now if the run is over 75 minutes.
    3. Last third: the same pace, checking your posture every five minutes.
    4. Look at your splits. The last third should not be the slowest.
  diagram_description: Eight weeks of long runs as bars. They grow by a few minutes each week, with a shorter one every fourth week.
  diagram_svg: |
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <text x="16" y="22" fill="#A9B0BF">Your longest run, week by week</text>
      <rect x="16" y="86" width="31" height="80" rx="6" fill="#8DB0F2"/>
      <text x="31" y="80" fill="#FFFFFF" text-anchor="middle">50</text>
      <rect x="53" y="80" width="31" height="86" rx="6" fill="#8DB0F2"/>
      <text x="68" y="74" fill="#FFFFFF" text-anchor="middle">54</text>
      <rect x="89" y="73" width="31" height="93" rx="6" fill="#8DB0F2"/>
      <text x="104" y="67" fill="#FFFFFF" text-anchor="middle">58</text>
      <rect x="126" y="96" width="31" height="70" rx="6" fill="#4B5262"/>
      <text x="141" y="90" fill="#FFFFFF" text-anchor="middle">44</text>
      <rect x="162" y="67" width="31" height="99" rx="6" fill="#8DB0F2"/>
      <text x="177" y="61" fill="#FFFFFF" text-anchor="middle">62</text>
      <rect x="199" y="59" width="31" height="107" rx="6" fill="#8DB0F2"/>
      <text x="214" y="53" fill="#FFFFFF" text-anchor="middle">67</text>
      <rect x="236" y="51" width="31" height="115" rx="6" fill="#8DB0F2"/>
      <text x="251" y="45" fill="#FFFFFF" text-anchor="middle">72</text>
      <rect x="272" y="80" width="31" height="86" rx="6" fill="#4B5262"/>
      <text x="287" y="74" fill="#FFFFFF" text-anchor="middle">54</text>
      <text x="16" y="188" fill="#A9B0BF">Minutes</text>
      <text x="141" y="188" fill="#A9B0BF" text-anchor="middle">Lighter week</text>
      <text x="304" y="188" fill="#A9B0BF" text-anchor="end">Lighter week</text>
    </svg>
