/* Android's own fonts, so that the preview looks the same on every machine. */
@import '/fonts/roboto/500.css';
@import '/fonts/roboto/600.css';
@import '/fonts/roboto/700.css';
@import '/fonts/roboto/800.css';
@import '/fonts/roboto/900.css';
@import '/fonts/noto-sans-kr/500.css';
@import '/fonts/noto-sans-kr/600.css';
@import '/fonts/noto-sans-kr/700.css';
@import '/fonts/noto-sans-kr/800.css';
@import '/fonts/noto-sans-kr/900.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('/fonts/icons/MaterialDesignIcons.ttf');
}
