appId: app.stridehold
name: The map opens a cell and the totals
---
- runFlow: steps/signIn.yaml
- tapOn: Territory
- assertVisible: Territory map\. You hold .*
- tapOn: Show where I am
- tapOn:
    point: 50%,40%
- assertVisible: (Your cell.*|Unclaimed cell|This cell is free again|.* this cell)
- tapOn: Close
- tapOn: .* mine
- assertVisible: Your territory
- tapOn: Close
- openLink: stridehold://alerts
- assertVisible: Alerts
