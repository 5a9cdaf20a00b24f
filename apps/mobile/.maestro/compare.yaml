appId: org.pagearchive.app
---
- runFlow: capture.yaml
# With these facts folded, open ones can only be the new capture's.
- tapOn:
    id: facts-toggle
- tapOn:
    id: detail-menu
- tapOn:
    id: capture-again
- extendedWaitUntil:
    visible:
      id: detail-bytes
    timeout: 40000
- tapOn:
    id: detail-menu
- tapOn:
    id: compare
- assertVisible: (?s)(Same (bytes|text|article)|Article changed).*
