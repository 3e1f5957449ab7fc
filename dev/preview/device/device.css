:root {
  --inset-top: 44px;
  --inset-bottom: 20px;
  color-scheme: light dark;
}

/* Short phones have a plain status bar and no home indicator. */
@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 0px;
  }
  .home-indicator {
    display: none;
  }
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
/* On a phone, a double tap or a drag selects nothing outside a field. */
body {
  user-select: none;
}
#app {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads its insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#system,
.date-picker {
  font:
    15px/1.4 Inter-Regular,
    sans-serif;
  color: light-dark(#12211f, #e8efed);
}
:is(#system, .date-picker) strong {
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}
:is(#system, .date-picker) button {
  min-height: 44px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.device-busy {
  position: fixed;
  inset: 45% 24px;
  text-align: center;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10002;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 24px 0 28px;
  color: #fff;
}
.status-bar span {
  font: 17px MaterialDesignIcons;
  letter-spacing: 5px;
}
.home-indicator {
  bottom: 7px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: #fff;
}

.notification {
  position: fixed;
  z-index: 10001;
  inset: var(--inset-top) 10px auto;
  display: grid;
  padding: 12px 16px;
  border-radius: 18px;
  background: light-dark(#fff, #293634);
  box-shadow: 0 6px 28px #0005;
  pointer-events: none;
}

.sheet-backdrop {
  position: fixed;
  z-index: 10000;
  inset: 0;
  display: flex;
  align-items: flex-end;
  background: #0007;
}
.sheet {
  flex: 1;
  min-width: 0;
  padding: 8px 16px calc(var(--inset-bottom) + 16px);
  border-radius: 20px 20px 0 0;
  background: light-dark(#fff, #172120);
}
.sheet header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.sheet p {
  margin: 0;
  overflow-wrap: anywhere;
}
.file-content {
  box-sizing: border-box;
  width: 100%;
  height: 55vh;
  margin: 12px 0;
  overflow: auto;
  border: 1px solid #8885;
  border-radius: 8px;
  font-size: 11px;
}
pre.file-content {
  padding: 8px;
}
.download {
  display: block;
  padding: 14px;
  border-radius: 12px;
  background: #0b5c55;
  color: #fff;
  text-align: center;
  text-decoration: none;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
  cursor: pointer;
}

.date-picker {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  align-items: center;
}
.date-picker strong {
  grid-column: span 5;
}
.date-picker :disabled {
  opacity: 0.35;
}
.date-picker button[aria-pressed='true'] {
  border-radius: 22px;
  background: #0b5c55 !important;
  color: #fff !important;
}
