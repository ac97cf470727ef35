// Stands for style sheets, which Metro compiles and Jest does not.
