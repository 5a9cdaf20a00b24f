appId: org.pagearchive.app
---
- runFlow: capture.yaml
- tapOn:
    id: detail-menu
- tapOn:
    id: capture-again
- extendedWaitUntil:
    visible:
      id: detail-menu
    timeout: 40000
- tapOn:
    id: detail-menu
- tapOn:
    id: compare
- assertVisible: (?s)(Same (bytes|text|article)|Article changed).*
