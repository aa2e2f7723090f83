header {
  padding: 56px 24px 72px;
  text-align: center;
}
h1 {
  margin-top: 12px;
  font-size: 26px;
  font-weight: 800;
  letter-spacing: -0.5px;
}
main {
  display: grid;
  gap: 12px;
  max-width: 440px;
  margin: -36px auto 0;
  padding: 0 16px 24px;
}
main > p {
  padding: 12px 24px;
  color: var(--secondary-text);
  font-size: 13px;
  text-align: center;
}

.account {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px 20px 16px 16px;
  color: inherit;
  text-decoration: none;
}
.account:hover,
.account:active {
  border-color: var(--primary);
  background: var(--primary-tint);
}
.account span {
  flex: 1;
}
.account strong {
  font-size: 17px;
}
.account::after {
  content: '';
  width: 9px;
  height: 9px;
  border: solid var(--secondary-text);
  border-width: 2px 2px 0 0;
  transform: rotate(45deg);
}
