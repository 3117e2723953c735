/* React Native's defaults. `:where` gives them no weight, so any style wins over them. */
:where(.block, .phrase) {
  position: relative;
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  font: inherit;
  text-align: start;
}

:where(.block) {
  display: flex;
  flex: 0 0 auto;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  z-index: 0;
}

:where(.phrase) {
  /* Inter's contextual forms are a quarter of the work of laying out a line. */
  font-variant-ligatures: none;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.press {
  cursor: pointer;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}

.press:active {
  scale: 0.96;
}

.entrance {
  animation: entrance 300ms ease-out;
}

@keyframes entrance {
  from {
    opacity: 0.5;
  }
}

@media (prefers-reduced-motion: reduce) {
  .entrance {
    animation: none;
  }

  .press:active {
    scale: none;
    opacity: 0.7;
  }
}
