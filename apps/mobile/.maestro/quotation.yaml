appId: org.pagearchive.app
---
- runFlow: capture.yaml
- tapOn:
    id: facts-toggle
- longPressOn:
    id: text-part
- tapOn:
    id: quote-word
- tapOn:
    id: quote-save
- tapOn:
    id: tab-notes
- assertVisible:
    id: saved-quotation
- tapOn:
    id: back
- tapOn:
    id: check-quotation
- tapOn:
    id: quotation-input
- inputText: ${PHRASE}
- tapOn:
    id: quotation-submit
- assertVisible: (?s)Found.*
