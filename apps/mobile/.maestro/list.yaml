appId: org.pagearchive.app
---
- launchApp:
    clearState: true
- tapOn:
    id: new-capture
- tapOn:
    id: url-input
# The second address is refused, so only PAGE is requested.
- inputText: See ${PAGE} and http://plain.invalid/a
- tapOn:
    id: list-submit
- extendedWaitUntil:
    visible:
      id: list-summary
    timeout: 40000
- stopApp
- launchApp
- tapOn:
    id: list-banner
- assertVisible: .*1 saved.*1 failed.*
