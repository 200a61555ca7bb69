{{template "header" "Privacy policy"}}
<p>Stridehold uses your data to build your training plan and run the territory game. We do not sell it, and we show no advertising.</p>

<h2>What we store</h2>
<ul>
  <li><strong>Account:</strong> your e-mail address, a hash of your password, and your subscription.</li>
  <li><strong>Profile:</strong> name, photo, birth date, sex, height, weight, region and goal.</li>
  <li><strong>Health answers:</strong> the screening questions, medications, injuries and resting heart rate. They keep your plan within safe limits.</li>
  <li><strong>Location:</strong> your route, recorded only during a test or a workout that you start.</li>
  <li><strong>Watch data:</strong> heart rate, steps, calories and runs from Health Connect or Apple Health, only if you connect them. They are used for your workouts and charts, and for nothing else.</li>
  <li><strong>Activity:</strong> tests, plans, workouts, cells, badges, friends, posts, comments, blocks and reports.</li>
</ul>

<h2>What other runners see</h2>
<ul>
  <li>Your name and points appear in your region's ranking, and people can find you by name.</li>
  <li>A workout is private until you post it. A posted route leaves out its first and last few hundred metres.</li>
  <li>On the map and in alerts you are “A runner” unless you choose to show your name. A cell shows a date, never a time or a route.</li>
  <li>Nobody else sees your heart rate, health answers, birth date or e-mail address.</li>
  <li>Under 18, you are always “A runner” to people who are not your friends, and you cannot post publicly. You must be 13 or older to use Stridehold.</li>
</ul>

<h2>Other companies</h2>
<ul>
  <li>Google Maps draws the map, so Google receives the area that you view.</li>
  <li>Firebase Crashlytics receives crash reports. They contain no position, health value or e-mail address.</li>
  <li>YouTube plays lesson videos when you open a lesson that has one.</li>
  <li>The App Store or Google Play handles payment. We never see your card.</li>
  <li>Our hosting and e-mail providers process data on our behalf.</li>
</ul>

<h2>Your choices</h2>
<p>In the app you can correct your profile, disconnect your watch, and export everything we hold about you. We keep your data until you delete your account, in the app or <a href="delete-account">on this site</a>. Deletion is immediate, and backup copies expire within 30 days.</p>
<p>For any question or complaint, write to <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>.</p>
{{template "footer" .}}
