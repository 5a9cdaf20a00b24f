appId: org.pagearchive.app
---
- runFlow: capture.yaml
- tapOn:
    id: tab-notes
- tapOn:
    id: notes-input
- inputText: draft ch2
- assertVisible: Saved
- tapOn:
    id: back
- tapOn:
    id: search-input
- inputText: CH2
- assertVisible: .*draft ch2.*
- inputText: zqzq
- assertVisible: No matching captures
