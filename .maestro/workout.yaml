appId: app.stridehold
name: A free run continues in the background and is saved
---
- runFlow: steps/signIn.yaml
- tapOn: Territory
- tapOn: (Free run|Start a run)
- tapOn: Start( anyway)?
- extendedWaitUntil:
    visible: Pause
    timeout: 10000
- pressKey: Home
# 400 m at 12 km/h.
- travel:
    points:
      - 38.7369, -9.1427
      - 38.7405, -9.1427
    speed: 3.3
- launchApp:
    stopApp: false
- assertVisible: .*0\.(3[5-9]|4[0-5]).*
- tapOn: Finish
- tapOn: Finish and save
- extendedWaitUntil:
    visible: Done
    timeout: 20000
