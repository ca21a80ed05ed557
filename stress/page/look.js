// The monkey's eyes. It knows controls only by their roles, so a new screen needs nothing here.
{
  const ROLES = 'button tab radio checkbox switch slider link menuitem option'.split(' ');
  const CONTROLS = `${ROLES.map((role) => `[role=${role}]`)}, button, a[href], textarea, input:not([type=file])`;
  const usable = (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]');
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 80);
  let controls = [];

  /** Equal for controls that have the same style and icon, such as the pencils of a list's rows. */
  function shapeOf(control) {
    const drawing = control.role === 'radio' ? null : control.querySelector('svg');
    const icon = drawing?.innerHTML.replace(/ stroke="[^"]*"/g, '') ?? '';
    let hash = 0;
    for (const letter of `${control.role} ${control.className} ${icon}`) hash = (hash * 31 + letter.charCodeAt(0)) | 0;
    return hash;
  }

  /** The route is a prop that React Navigation gives to each screen. */
  function routeOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const route = fiber.memoizedProps?.route;
      if (route) return route.name ?? route;
    }
    return null;
  }

  window.look = async (ms, crashWords) => {
    await window.clock.skip(ms);
    const all = (selector) => [...document.querySelectorAll(selector)].filter(usable);
    controls = all(CONTROLS).filter((control) => control.ariaDisabled !== 'true' && !control.disabled);
    const heading = all('[role=main] [aria-level="1"], main h1').at(-1);
    const layer = all('[role=dialog], [role=alertdialog], [aria-label="Slide show"]').at(-1);
    const { textContent } = document.body;
    return JSON.stringify({
      route: heading ? routeOf(heading) : null,
      layer: layer ? nameOf(layer) : null,
      asksPin: Boolean(layer?.querySelector('[aria-label$="digits entered"]')),
      crashed: crashWords.find((words) => textContent.includes(words)),
      injected: Boolean(window.injected || document.querySelector('[data-injected]')),
      showsMarkup: textContent.includes('data-injected'),
      controls: controls.map((control) => ({
        role: control.matches('input, textarea') ? 'textbox' : (control.role ?? 'button'),
        name: nameOf(control),
        shape: shapeOf(control),
        empty: control.value === '',
        invalid: control.ariaInvalid === 'true',
        everywhere: Boolean(control.closest('[role=navigation], nav, [role=status]')),
      })),
    });
  };

  /** Scrolls to a control and answers a point on it, or null if it has gone or is covered there. */
  window.reach = (index, across) => {
    const control = controls[index];
    if (!control?.isConnected) return null;
    control.scrollIntoView({ block: 'nearest', inline: 'nearest', behavior: 'instant' });
    const { left, top, width, height } = control.getBoundingClientRect();
    const point = { x: left + width * (0.15 + across * 0.7), y: top + height / 2 };
    if (!control.contains(document.elementFromPoint(point.x, point.y))) return null;
    if (control.matches('input, textarea')) {
      control.focus();
      control.select();
    }
    return point;
  };
}
