@font-face {
  font-family: 'Roboto-Regular';
  font-weight: 400;
  src: url('../assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: 'Roboto-Medium';
  font-weight: 500;
  src: url('../assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: 'Roboto-SemiBold';
  font-weight: 600;
  src: url('../assets/fonts/Roboto-SemiBold.ttf');
}

@font-face {
  font-family: 'Roboto-Bold';
  font-weight: 700;
  src: url('../assets/fonts/Roboto-Bold.ttf');
}
