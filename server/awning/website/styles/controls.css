button,
input,
textarea {
  color: inherit;
  font: inherit;
}
input {
  text-overflow: ellipsis;
}
legend > .fill {
  flex-basis: auto;
}
button {
  padding: 0;
  border: 0;
  background: none;
}
button,
summary,
label:has(input) {
  cursor: pointer;
}
input,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid var(--input-border);
  border-radius: 16px;
  background: var(--surface);
  font-size: 1rem;
  resize: vertical;
}
:is(input, textarea):focus-visible {
  outline-offset: -1px;
}
::placeholder {
  color: var(--text-muted);
}
input[aria-invalid] {
  border-color: var(--danger);
}
input:is([type="radio"], [type="checkbox"]) {
  flex: none;
  width: 22px;
  min-height: 22px;
  accent-color: var(--primary);
  outline-offset: 2px;
}
.field {
  display: grid;
  gap: 6px;
  align-content: start;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}
.code-input {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}

.button,
.icon-button,
.header-link {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border-radius: 99px;
  font-weight: 600;
}
.button {
  max-width: 100%;
  min-height: 52px;
  padding: 8px 24px;
  background: var(--primary);
  color: #fff;
  font-size: 1rem;
  text-align: center;
}
.button.small {
  min-height: 44px;
  padding-inline: 18px;
  font-size: 0.875rem;
}
.button.secondary {
  box-shadow: inset 0 0 0 1.5px var(--primary);
}
.button:is(.secondary, .inverse),
.icon-button:is(.raised, .back) {
  background: var(--surface);
  color: var(--primary-dark);
}
.button.tint,
.icon-button,
.header-link {
  background: var(--primary-tint);
  color: var(--primary-dark);
}
.button.danger {
  background: var(--danger);
}
:is(.button, .icon-button).plain {
  background: none;
  color: var(--primary-dark);
}
.button.plain.danger {
  color: var(--danger);
}
.button:disabled {
  background: #e8e4ed;
  color: var(--text-muted);
  cursor: not-allowed;
}
.icon-button {
  width: 44px;
  height: 44px;
}
.icon-button:is(.raised, .back) {
  box-shadow: var(--shadow);
}
.icon-button.filled {
  background: var(--primary);
  color: #fff;
}
.back .icon {
  rotate: 180deg;
}
:is(.button, .icon-button, .header-link, .chip, .slot):hover {
  filter: brightness(0.96);
}
:is(button, .button, .icon-button, .header-link, .chip, .slot):active {
  scale: 0.97;
}
button[aria-busy] {
  opacity: 0.6;
  cursor: progress;
}
.link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  color: var(--primary-dark);
  font-weight: 600;
}
.link:hover,
.breadcrumbs a:hover,
.rows a:hover strong,
.remove-button:hover {
  text-decoration: underline;
}

.chips {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  margin: -4px;
  padding: 4px;
  overflow-x: auto;
  scrollbar-width: thin;
}
.chips.wrapping {
  overflow: visible;
}
.chip,
.slot {
  position: relative;
  display: grid;
  flex: none;
  place-content: center;
  min-height: 44px;
  padding: 4px 18px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
}
.chip[aria-current],
.chip:has(:checked) {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}
:is(.chip, .slot, .stars label) input[type] {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: inherit;
}
:is(.chip, .slot, .stars label):has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.badge,
.notice {
  display: flex;
  align-items: center;
  background: var(--neutral-tint);
  color: #574f61;
  font-weight: 600;
}
.badge {
  flex: none;
  gap: 6px;
  width: fit-content;
  max-width: 100%;
  padding: 5px 12px;
  border-radius: 16px;
  font-size: 0.8125rem;
}
.badge .icon {
  width: 16px;
  height: 16px;
}
.notice {
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  font-size: 0.875rem;
}
:is(.badge, .notice).primary {
  background: var(--primary-tint);
  color: var(--primary-dark);
}
:is(.badge, .notice).warning {
  background: #fff1cf;
  color: #8a4b00;
}
:is(.badge, .notice).danger {
  background: #ffe4e8;
  color: var(--danger);
}
.badge.success {
  background: #dcfce7;
  color: var(--success);
}
.badge.dark {
  background: var(--text);
  color: #fff;
}
.count {
  display: grid;
  place-content: center;
  min-width: 2em;
  height: 2em;
  padding-inline: 6px;
  border-radius: 99px;
  background: var(--surface);
  color: var(--primary-dark);
  font-size: 0.8125rem;
}

.stepper {
  display: flex;
  flex: none;
  align-items: center;
  border-radius: 99px;
  background: var(--primary);
  color: #fff;
  font-weight: 600;
}
.stepper button {
  display: grid;
  place-content: center;
  width: 44px;
  height: 44px;
  border-radius: 99px;
}
.stepper.tint,
.cart-line .stepper {
  background: var(--primary-tint);
  color: var(--primary-dark);
}
.stepper input {
  width: 44px;
  padding: 0;
  border: 0;
  background: none;
  text-align: center;
  appearance: textfield;
}
.stepper input::-webkit-inner-spin-button {
  appearance: none;
}

.disclosure summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-weight: 600;
  list-style: none;
}
.disclosure summary::-webkit-details-marker {
  display: none;
}
.disclosure[open] .icon-plus {
  rotate: 45deg;
}
.disclosure > :not(summary) {
  margin-block: 4px 8px;
}
.dialog {
  width: min(420px, 100vw - 32px);
  max-height: 80dvh;
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 26px;
  color: inherit;
}
.dialog::backdrop {
  background: rgb(31 21 40 / 50%);
}
.dialog > h2 {
  margin-block-end: 16px;
}
.toast {
  position: fixed;
  inset: 16px 16px auto;
  z-index: 9;
  display: flex;
  gap: 10px;
  width: fit-content;
  margin: auto;
  padding: 14px 18px;
  border-radius: 16px;
  background: var(--text);
  color: #fff;
}
