/** Unlike Testing Library's `isHiddenFromAccessibility`, ignores `accessibilityViewIsModal`, as Android does. */
export function isAriaHidden(element) {
  return element !== null && (element.props['aria-hidden'] === true || isAriaHidden(element.parent));
}
