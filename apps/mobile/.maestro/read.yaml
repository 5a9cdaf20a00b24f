appId: org.pagearchive.app
---
- runFlow: capture.yaml
- tapOn:
    id: back
- tapOn:
    id: search-input
- inputText: ${PHRASE}
- tapOn:
    id: capture-row
- assertVisible:
    id: find-count
    text: 1 of .*
- tapOn:
    id: find-close
- tapOn:
    id: view-whole
- assertVisible:
    id: text-part
