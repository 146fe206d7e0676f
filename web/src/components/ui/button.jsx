import "./button.css";

/** `variant` is primary, secondary, danger or quiet. With `href` it is a link that looks like a button. */
export function Button({ variant = "secondary", icon: Icon, busy = false, disabled, children, ...rest }) {
  const Element = rest.href ? "a" : "button";
  const buttonProps = rest.href ? {} : { type: "button", disabled: disabled || busy, "aria-busy": busy };
  return (
    <Element className="press" data-variant={variant} {...buttonProps} {...rest}>
      {busy ? <span className="press-spinner" /> : Icon && <Icon aria-hidden />}
      {children}
    </Element>
  );
}
