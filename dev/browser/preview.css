/* Korean wraps between words, as `lineBreakStrategyIOS` makes it do on a phone. */
body {
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

/* A phone has no focus rings on text inputs, no permanent scroll bars and no selectable labels. */
input,
textarea {
  outline: none;
  user-select: text;
}
* {
  scrollbar-width: none;
  user-select: none;
}

.desk {
  display: grid;
  flex: 1;
  place-items: center;
  background: #e3e1ee;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #1c1740;
  border-radius: 52px;
  background: #f6f3ff;
  box-shadow: 0 24px 60px rgb(28 23 64 / 30%);
}
.date-input {
  padding: 14px;
  border: 1px solid #b4abdd;
  border-radius: 12px;
  background: none;
  font: 18px 'Pretendard-Regular';
}
