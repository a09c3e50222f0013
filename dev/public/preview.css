html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: #8e8e93;
}

/* A desktop window shows the app at the width of a large phone. */
#root {
  display: flex;
  max-width: 440px;
  margin: 0 auto;
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * Inter, where it is installed, stands in for the iPhone's system font: it takes a name from
 * react-native-web's font stack, and is scaled to about the same width.
 */
@font-face {
  font-family: "Segoe UI";
  font-weight: 400;
  src: local("Inter Regular"), local("Inter");
  size-adjust: 95%;
}

@font-face {
  font-family: "Segoe UI";
  font-weight: 500;
  src: local("Inter Medium");
  size-adjust: 95%;
}

@font-face {
  font-family: "Segoe UI";
  font-weight: 600;
  src: local("Inter SemiBold"), local("Inter-SemiBold");
  size-adjust: 95%;
}

@font-face {
  font-family: "Segoe UI";
  font-weight: 700;
  src: local("Inter Bold");
  size-adjust: 95%;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.dev-menu {
  display: grid;
  gap: 6px;
  padding: 16px;
  border: 0;
  border-radius: 20px;
  color-scheme: light dark;
  font: 600 17px system-ui;
}

.dev-menu button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  font: 16px system-ui;
  text-align: left;
}
