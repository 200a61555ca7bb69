appId: app.stridehold
name: The session survives a restart
---
- runFlow: steps/signIn.yaml
- stopApp
- launchApp
- assertVisible: Territory
- assertNotVisible: Create account
