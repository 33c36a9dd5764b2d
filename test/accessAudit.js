// Checks on whatever screen a browser page shows. Each returns its problems in words.
import { AxeBuilder } from "@axe-core/playwright";

const WCAG_21_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
const CONTROLS = "button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link]";

export async function axeProblems(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_21_AA).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Tab must reach every control on show, and nothing that is hidden. Controls must be a thumb in size. */
export async function keyboardProblems(page) {
  const count = await page.evaluate((selector) => {
    const scope = document.querySelector("[aria-modal=true]") ?? document;
    const shown = (control) => control.checkVisibility() && !control.closest("[aria-hidden=true]");
    const enabled = (control) => !control.matches(":disabled, [aria-disabled=true]");
    const controls = [...scope.querySelectorAll(selector)].filter(shown).filter(enabled);
    const name = (element) => element.dataset.testid ?? element.ariaLabel ?? element.textContent.slice(0, 40);
    const unreached = new Set(controls);
    const problems = controls
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map((control) => `too small: ${name(control)}`);
    const note = ({ target }) => {
      unreached.delete(target);
      if (!shown(target)) problems.push(`hidden but focused: ${name(target)}`);
    };
    note({ target: document.activeElement });
    document.addEventListener("focusin", note);
    window.endKeyboardAudit = () => {
      document.removeEventListener("focusin", note);
      const left = [...unreached].filter((control) => control.isConnected);
      return [...problems, ...left.map((control) => `out of reach: ${name(control)}`)];
    };
    return controls.length;
  }, CONTROLS);
  // A long list draws more rows as the focus moves down it.
  for (let press = 0; press < count * 2 + 8; press += 1) await page.keyboard.press("Tab");
  return page.evaluate(() => window.endKeyboardAudit());
}

/** Scales text as a phone's text size setting would. Pictures keep their own sizes, as they do there. */
export const scaleText = (page, factor) =>
  page.evaluate((by) => {
    const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] *")].filter(
      (text) => !text.closest("[role=img], [inert]"),
    );
    const sizes = texts.map((text) =>
      ["fontSize", "lineHeight"].map((property) => [property, parseFloat(getComputedStyle(text)[property])]),
    );
    texts.forEach((text, index) => {
      for (const [property, size] of sizes[index]) if (size) text.style[property] = `${size * by}px`;
    });
  }, factor);

/** Text must stay inside the screen's width, and what scrolls must have room to be read. */
export const layoutProblems = (page) =>
  page.evaluate(() => {
    const scope = document.querySelector("[aria-modal=true]") ?? document;
    const shown = [...scope.querySelectorAll("div, h1, h2, h3, span")].filter(
      (part) => part.checkVisibility() && !part.closest("[aria-hidden=true]"),
    );
    const scrollsSideways = (part) =>
      part && (getComputedStyle(part).overflowX === "auto" || scrollsSideways(part.parentElement));
    const sticksOut = (part) => {
      const { left, right } = part.getBoundingClientRect();
      return part.matches("[dir=auto]") && (left < -1 || right > innerWidth + 1) && !scrollsSideways(part);
    };
    const cramped = (part) =>
      getComputedStyle(part).overflowY === "auto" && part.scrollHeight > part.clientHeight && part.clientHeight < 120;
    return [
      ...shown.filter(sticksOut).map((part) => `off screen: ${part.textContent.slice(0, 40)}`),
      ...shown
        .filter(cramped)
        .map((part) => `only ${part.clientHeight} to scroll in: ${part.textContent.slice(0, 40)}`),
    ];
  });
