/** Runs in the page. React Native for Web has no font scale, so this applies a phone's rules to each Text's props. */
function scaleTexts(fontScale) {
  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string' && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  const texts = [...document.querySelectorAll('[dir]')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, inlineStyle: element.style.cssText, props: getTextProps(element) };
  });
  const scaledTexts = texts.filter(({ props }) => props.maxFontSizeMultiplier && props.allowFontScaling !== false);
  for (const { element, fontSize, lineHeight, props } of scaledTexts) {
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  return () => scaledTexts.forEach(({ element, inlineStyle }) => (element.style.cssText = inlineStyle));
}

/** Runs in the page. Makes `useWindowDimensions` report `fontScale`, and resolves once the app has rendered it. */
async function reportFontScale(fontScale) {
  const subscription = globalThis.devDimensions.addEventListener('change', ({ window }) =>
    Object.assign(window, { fontScale }),
  );
  visualViewport.dispatchEvent(new Event('resize'));
  subscription.remove();
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Runs `capture` while the texts on screen have the size that the system setting `fontScale` would give them. */
export async function withSystemFontScale(page, fontScale, capture) {
  await page.evaluate(reportFontScale, fontScale);
  const restoreTexts = await page.evaluateHandle(scaleTexts, fontScale);
  await capture();
  await restoreTexts.evaluate((restore) => restore());
  await page.evaluate(reportFontScale, 1);
}
