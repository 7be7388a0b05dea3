html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
    background: #0e1114;
    color-scheme: dark;
}

#root {
    display: flex;
}

@font-face {
    font-family: 'BarlowSemiCondensed-SemiBold';
    src: url('../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}

@font-face {
    font-family: 'Inter-Medium';
    src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
    font-family: 'Inter-Regular';
    src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
    font-family: 'Inter-SemiBold';
    src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
    font-family: 'JetBrainsMono-Bold';
    src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}

@font-face {
    font-family: 'JetBrainsMono-Medium';
    src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}

@font-face {
    font-family: 'MaterialDesignIcons';
    src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* The app draws its own focus state, and a phone has no scroll bars. */
input,
textarea {
    outline: none;
}

* {
    scrollbar-width: none;
}
