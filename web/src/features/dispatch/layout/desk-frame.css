.desk {
  display: grid;
  grid-template: minmax(0, 1fr) / 14.5rem minmax(0, 1fr);
  height: 100dvh;
}

.desk-main {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

.desk-strips {
  display: contents;
}

.alarm-strip {
  padding: var(--space-xs) var(--space-sm);
  border-bottom: 1px solid var(--colour-edge);
}

.alarm-strip .notice {
  padding-block: var(--space-xs);
}

.alarm-strip a {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.desk-panes {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  min-height: 0;
}

.desk-panes[data-drawer="true"] {
  grid-template-columns: minmax(0, 1fr) clamp(30rem, 40vw, 40rem);
}

.desk-screen {
  --gutter: var(--space-xl);

  position: relative;
  overflow-y: auto;
  outline-offset: -2px;
  container-type: inline-size;
  scroll-padding-block: var(--space-xxl) 8rem;
}

.screen {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  max-width: 100rem;
  padding: var(--space-lg) var(--gutter);
}

.screen-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
}

.screen-head > :first-child {
  display: grid;
  flex: 1 1 10rem;
  gap: var(--space-xxs);
}

.skip-link {
  position: fixed;
  top: var(--space-xs);
  left: var(--space-xs);
  z-index: 10;
  padding: var(--space-sm);
  border-radius: var(--radius-sm);
  background: var(--colour-panel);
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.toaster {
  position: fixed;
  bottom: var(--space-lg);
  left: 50%;
  z-index: 10;
  width: max-content;
  max-width: min(34rem, 100vw - var(--space-xl));
  border-radius: var(--radius-sm);
  background: var(--colour-panel);
  box-shadow: var(--elevation-floating);
  translate: -50%;
}

.toaster .notice {
  flex-wrap: nowrap;
  padding-block: var(--space-xxs);
}

@media screen and (width < 72rem) {
  .desk-panes[data-drawer="true"] {
    grid-template-columns: minmax(0, 1fr);
  }

  .desk-panes[data-drawer="true"] .desk-screen {
    display: none;
  }
}

@media screen and (width < 50rem) {
  .desk {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  }

  .desk-screen {
    --gutter: var(--space-md);
  }
}

/* On a phone, calls and ringing jobs share their room, so that the screen below keeps some. */
@media screen and (width < 50rem) and (height >= 36rem) {
  .desk-strips {
    display: block;
    flex: none;
    max-height: 46dvh;
    overflow-y: auto;
  }

  .desk-strips .calls-strip {
    max-height: none;
  }
}

/* Zoomed in, or with large text, a fixed frame would leave no room to work in, so the whole page scrolls. */
@media screen and (width < 50rem) and (height < 36rem) {
  .desk {
    height: auto;
    min-height: 100dvh;
  }

  /* Somebody on the line stays in sight, and what takes the focus keeps clear of their card. */
  .desk .calls-strip:has([data-live="true"]) {
    position: sticky;
    top: 0;
    z-index: 3;
    max-height: 50dvh;
    overflow-y: auto;
  }

  /* There is no room for two lists that scroll, so they scroll as one. */
  .desk .calls-strip:has([data-live="true"]) .calls-list {
    flex: none;
    max-height: none;
  }

  html:has(.call-card[data-live="true"]) {
    scroll-padding-top: 50dvh;
  }
}
