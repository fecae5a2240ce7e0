.stage {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #e2e8f0;
}

.phone {
  position: relative;
  flex: none;
  padding: 10px;
  border-radius: 58px;
  background: #0f172a;
  box-shadow: 0 24px 60px #0f172a40;
  scale: var(--phone-scale);
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 48px;
  background: #f8fafc;
}

/* The camera housing and the home indicator. */
.phone::before,
.phone::after {
  position: absolute;
  left: 50%;
  border-radius: 20px;
  content: '';
  pointer-events: none;
  translate: -50%;
}

.phone::before {
  top: 21px;
  width: 116px;
  height: 32px;
  background: #0f172a;
}

.phone::after {
  bottom: 18px;
  width: 134px;
  height: 5px;
  background: #64748b;
}

.panel {
  box-sizing: border-box;
  width: 300px;
  max-height: calc(100% - 32px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 24px;
  background: #fff;
  color: #0f172a;
  font: 13px/18px Inter-Regular;
  scrollbar-width: thin;
}

.panel:empty {
  visibility: hidden;
}

.panel h1 {
  margin: 0;
  font: 20px/26px PlusJakartaSans-Bold;
}

.panel h2 {
  margin: 18px 0 8px;
  color: #5b6b82;
  font: 11px/16px Inter-SemiBold;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.panel button,
.panel select {
  min-height: 28px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: #eceef0;
  color: inherit;
  font: 13px/18px Inter-Medium;
  cursor: pointer;
}

.panel button:hover,
.panel select:hover {
  background: #a5f3fc;
}

.panel-buttons {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}

.panel-clock {
  grid-template-columns: repeat(4, 1fr);
}

.panel-row {
  display: grid;
  grid-template-columns: 1fr 140px;
  align-items: center;
  margin-top: 5px;
}

.panel .panel-notification {
  display: grid;
  width: 100%;
  margin-top: 6px;
  padding: 8px 10px;
  font-family: Inter-Regular;
  text-align: left;
}
