import { useState } from 'react';
import { useStore } from 'react-redux';
import { useCurrentUser } from '../../data/useCurrentUser';

const textsByStore = new WeakMap();

function getTexts(store) {
  if (!textsByStore.has(store)) {
    textsByStore.set(store, new Map());
  }
  return textsByStore.get(store);
}

/**
 * Text state that outlives its component while the app runs, so that closing a sheet or going back
 * loses nothing that was typed.
 * @param {string} name Identifies the input.
 * @param {string} [savedText] The value until the runner types.
 */
export function useUnsentText(name, savedText = '') {
  const texts = getTexts(useStore());
  const key = `${useCurrentUser().id}/${name}`;
  const [unsentText, setUnsentText] = useState(texts.get(key));

  function setText(text) {
    texts.set(key, text);
    setUnsentText(text);
  }

  return {
    text: unsentText ?? savedText,
    setText,
    clearText: () => setText(undefined),
    /** Puts the text of a failed request back, before anything typed since. */
    restoreText: text => setText([text, texts.get(key)].filter(Boolean).join('\n')),
  };
}
