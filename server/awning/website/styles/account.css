.sign-in {
  display: grid;
  gap: 24px;
  width: min(1000px, 100%);
  margin-inline: auto;
}
.sign-in .hero {
  display: none;
}
.hero.compact {
  grid-template-columns: 1fr;
  gap: 16px;
  padding: clamp(18px, 3vw, 32px);
}
.hero.compact::before {
  width: 44%;
}
.hero.compact h1 {
  font-size: clamp(1.75rem, 4vw, 2.5rem);
}
.shortcuts {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
}
.shortcuts > * {
  flex: 1 1 8rem;
}
.shortcuts .illustration {
  width: 52px;
  height: 52px;
}
.shortcuts strong {
  flex: 1 1 7rem;
}
.dates {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(6.5rem, 100%), 1fr));
  gap: 8px;
  font-weight: 600;
  text-align: center;
}
.dates li {
  padding: 10px 6px;
  border: 1.5px solid rgb(255 255 255 / 24%);
  border-radius: 14px;
}
.dates li:first-child {
  background: var(--surface);
  color: var(--primary-dark);
}
.inbox-message {
  padding: 0;
  overflow: hidden;
}
.inbox-message > * {
  padding: 14px clamp(16px, 2vw, 24px);
}
.inbox-message header {
  background: linear-gradient(135deg, var(--gradient));
}
.inbox-message .illustration {
  flex: none;
  width: 72px;
  height: 72px;
}

@media (min-width: 760px) {
  .sign-in {
    grid-template-columns: 1fr 1fr;
    margin-block: auto;
  }
  .sign-in .card {
    justify-content: center;
    padding: clamp(24px, 3.4vw, 48px);
    border-radius: clamp(22px, 3vw, 32px);
  }
  .sign-in .hero {
    display: grid;
    grid-template-columns: 1fr;
  }
  .sign-in h2 {
    max-width: 100%;
    font-size: 2.75rem;
  }
  .sign-in .photo {
    width: 60%;
  }
}
