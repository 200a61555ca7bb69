appId: app.stridehold
name: A 5-minute test stops by itself and shows a result
---
- runFlow: steps/signIn.yaml
- scrollUntilVisible:
    element: Running test.*
- tapOn: Running test.*
- scrollUntilVisible:
    element: 5 minutes.*
- tapOn: 5 minutes.*
- tapOn: Continue to the test
- tapOn: Start (the test|anyway)
# 1,100 m at 12 km/h, which outlasts the test.
- travel:
    points:
      - 38.7369, -9.1427
      - 38.7468, -9.1427
    speed: 3.3
- extendedWaitUntil:
    visible: Maximal aerobic speed.*
    timeout: 60000
- tapOn: Discard
- tapOn: Discard the test
