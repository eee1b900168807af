@font-face {
  font-family: 'Nunito-Regular';
  src: url('/fonts/Nunito-Regular.ttf');
}

@font-face {
  font-family: 'Nunito-Bold';
  src: url('/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: 'Nunito-Black';
  src: url('/fonts/Nunito-Black.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #050505;
  color-scheme: dark;
}

#root {
  display: flex;
}

/* A phone draws scroll indicators over the content. */
* {
  scrollbar-width: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

.desk {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #26272c;
  color: #fff;
  font: 15px 'Nunito-Regular', sans-serif;
}

.phone {
  box-sizing: content-box;
  width: 390px;
  height: min(780px, 100vh - 110px);
  padding: 40px 0 24px;
  overflow: hidden;
  border: 6px solid #000;
  border-radius: 52px;
  background: #050505;
}

.phone.landscape {
  width: 780px;
  height: 390px;
  padding: 0 32px;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  display: grid;
  gap: 10px;
  width: 280px;
  max-height: 94vh;
  overflow-y: auto;
}

.panel h1 {
  font: 22px 'Nunito-Black';
}

.panel label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

.panel button,
.panel select {
  padding: 6px 12px;
  border-radius: 10px;
  background: #15161b;
  color: #fff;
}
